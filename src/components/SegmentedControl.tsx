import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { playSelectionHaptic } from '@/platform/haptics';
import { Text } from './Text';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

/** A single choice among a few. Unlike HeroUI's Tabs, it can be unset and wraps at large text. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('max-w-full flex-row flex-wrap rounded-3xl bg-fill', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => selectValue(option.value)}
            className="min-h-12 max-w-full min-w-12 grow items-center justify-center px-2 py-2 active:opacity-60"
          >
            {isSelected && <View className="absolute inset-1 rounded-3xl bg-segment" />}
            <Text className={cn('text-center', isSelected ? 'font-semibold' : 'text-muted')}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
