import { Switch } from 'heroui-native/switch';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useColor } from '@/hooks/useColor';
import { playSelectionHaptic } from '@/platform/haptics';
import { LIST_ROW_CLASS_NAME, ListRowContent, type ListRowContentProps } from './List';

interface SwitchRowProps extends Pick<ListRowContentProps, 'title' | 'description' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that acts as one switch, for touch and for screen readers. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const trackColors: [string, string] = [useColor('track'), useColor('accent')];
  const thumbColor = useColor('white');

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={content.title}
      accessibilityHint={content.description}
      onPress={toggleValue}
      className={LIST_ROW_CLASS_NAME}
    >
      <ListRowContent {...content} />
      <Switch
        role="none"
        aria-hidden
        tabIndex={-1}
        isSelected={value}
        onSelectedChange={toggleValue}
        animation={{ backgroundColor: { value: trackColors } }}
        className="h-8 w-14"
      >
        <Switch.Thumb
          className="size-7"
          animation={{ backgroundColor: { value: [thumbColor, thumbColor] } }}
        />
      </Switch>
    </Pressable>
  );
}
