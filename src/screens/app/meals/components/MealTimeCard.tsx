import { useState, type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { MeasurementTimeField } from '@/components/measurements/MeasurementTimeField';
import { measurementTimeSchema } from '@/components/measurements/measurementTimeSchema';
import type { MealTime } from '@/domain/meals';
import type { MeasurementTime } from '@/domain/measurementTime';

interface MealTimeCardProps {
  value: MealTime;
  onChange: (time: MealTime) => void;
}

export function MealTimeCard({ value, onChange }: MealTimeCardProps): ReactElement {
  const [error, setError] = useState<string>();

  // Android's time dialog has no maximum, so it can return a time later than now.
  function selectTime(time: MeasurementTime): void {
    const result = measurementTimeSchema.safeParse(time);
    setError(result.error?.issues[0]?.message);
    if (result.success) {
      onChange({ eatenAt: time.measuredAt, utcOffsetMinutes: time.utcOffsetMinutes });
    }
  }

  return (
    <Card className="py-3">
      <MeasurementTimeField
        value={{ measuredAt: value.eatenAt, utcOffsetMinutes: value.utcOffsetMinutes }}
        onChange={selectTime}
        error={error}
      />
    </Card>
  );
}
