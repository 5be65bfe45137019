import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { toLocalDate } from '@/domain/localDate';
import type { FakeHealthSource } from '@test/support/fakeHealthSource';
import { fakes } from '../previewDependencies';

type Operation = (source: FakeHealthSource) => void;

/** Each starts from an available Health Connect with every permission granted. */
const ACCESS_PRESETS: Record<string, Operation> = {
  'All granted': () => undefined,
  'Steps only': (source) => {
    source.setAllPermissions('denied');
    source.permissions.steps = 'granted';
  },
  'Denied on Android': (source) => source.setAllPermissions('denied'),
  'Denied on iOS': (source) => {
    source.platform = 'appleHealth';
    source.setAllPermissions('unknown');
  },
  'Not installed': (source) => (source.availability = 'notInstalled'),
  'Update required': (source) => (source.availability = 'updateRequired'),
  'Unsupported device': (source) => {
    source.platform = 'appleHealth';
    source.availability = 'unsupported';
  },
  'Store fails': (source) => (source.isFailing = true),
};

const SAMPLE_OPERATIONS: Record<string, Operation> = {
  'Write 128/79, pulse 66': (source) => {
    source.writePressure();
    source.writeHeartRate();
  },
  'Write 8,000 steps': (source) => source.writeSteps(toLocalDate(new Date()), 8000),
  'Write 70.8 kg': (source) => source.writeWeight({ sourceName: 'Bathroom scale' }),
  'Write 300/79': (source) => source.writePressure({ systolic: 300 }),
  'Write the past week': (source) => {
    for (const dayCount of range(1, 8)) {
      const measuredAt = subDays(new Date(), dayCount);
      source.writePressure({ measuredAt, systolic: 126 + dayCount, diastolic: 78 + dayCount });
      source.writeHeartRate({ measuredAt, beatsPerMinute: 64 + dayCount });
      source.writeSteps(toLocalDate(measuredAt), 5000 + dayCount * 420);
    }
  },
  'Delete written readings': (source) => source.pressures.deleteAllSamples(),
};

const useControlStore = create(() => ({ preset: 'All granted', lastOperation: 'none' }));

function applyPreset(preset: string): void {
  const source = fakes.healthSource;
  source.platform = 'healthConnect';
  source.availability = 'available';
  source.isFailing = false;
  source.setAllPermissions('granted');
  ACCESS_PRESETS[preset]?.(source);
  useControlStore.setState({ preset });
}

function runOperation(label: string): void {
  SAMPLE_OPERATIONS[label]?.(fakes.healthSource);
  useControlStore.setState({ lastOperation: label });
}

export function HealthControls(): ReactElement {
  const { preset, lastOperation } = useControlStore();
  return (
    <Card>
      <Text variant="strong">Health store</Text>
      <Text variant="secondary">
        The app sees a change at its next import: Settings, then Import now.
      </Text>
      <SegmentedControl
        label="Health access"
        options={Object.keys(ACCESS_PRESETS).map((label) => ({ label, value: label }))}
        value={preset}
        onChange={applyPreset}
      />
      <View className="flex-row flex-wrap gap-2">
        {Object.keys(SAMPLE_OPERATIONS).map((label) => (
          <Button
            key={label}
            variant="tertiary"
            size="md"
            label={label}
            onPress={() => runOperation(label)}
          />
        ))}
      </View>
      <Text variant="secondary">Last operation: {lastOperation}</Text>
    </Card>
  );
}
