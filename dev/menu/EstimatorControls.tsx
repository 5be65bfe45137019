import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { setEstimatorMode, useEstimatorSwitch } from '../standIns/switchableEstimator';

const MODE_OPTIONS = [
  { value: 'working', label: 'Working' },
  { value: 'unreachable', label: 'Unreachable' },
  { value: 'estimator_timeout', label: 'Timeout' },
  { value: 'estimator_refused', label: 'Refusal' },
  { value: 'no_food_found', label: 'No food' },
  { value: 'rate_limited', label: 'Rate limit' },
] as const;

export function EstimatorControls(): ReactElement {
  const { mode } = useEstimatorSwitch();
  return (
    <Card>
      <Text variant="strong">Meal estimator</Text>
      <SegmentedControl
        label="Meal estimator"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setEstimatorMode}
      />
    </Card>
  );
}
