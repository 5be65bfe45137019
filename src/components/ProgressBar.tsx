import { clamp } from 'es-toolkit/math';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColor, type ColorToken } from '@/hooks/useColor';

interface ProgressBarProps {
  label: string;
  /** The filled share, from 0 to 1. */
  ratio: number;
  /** Splits the filled part into segments of these relative sizes. */
  segments?: number[];
  color?: ColorToken;
  className?: string;
}

export function ProgressBar({
  label,
  ratio,
  segments = [1],
  color = 'accent',
  className,
}: ProgressBarProps): ReactElement {
  const backgroundColor = useColor(color);
  const percent = clamp(ratio, 0, 1) * 100;
  const largestSegment = Math.max(...segments);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={cn('h-3.5 rounded-full bg-fill', className)}
    >
      <View
        className="h-full flex-row gap-0.5 overflow-hidden rounded-full"
        style={{ width: `${percent}%` }}
      >
        {segments
          .filter((size) => size > 0)
          .map((size, index) => (
            <View key={index} style={{ flex: size / largestSegment, backgroundColor }} />
          ))}
      </View>
    </View>
  );
}
