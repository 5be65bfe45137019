import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import { useState, type ReactElement, type RefCallback } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Text } from '@/components/Text';
import type { PressureField } from '@/domain/bloodPressure';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { validateFilledNumbers, type ReadingForm } from '../readingForm';

/** The digits are large already, and three of them must fit a third of the card. */
const MAX_FONT_SCALE = 1.1;

interface PressureInputProps {
  form: ReadingForm;
  name: PressureField;
  autoFocus: boolean;
  inputRef: RefCallback<TextInput>;
  onChangeText: (text: string) => void;
}

export function PressureInput({
  form,
  name,
  autoFocus,
  inputRef,
  onChangeText,
}: PressureInputProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name });
  // Selecting in an empty field can take effect after the first digit, which the second replaces.
  const [hadTextBeforeFocus, setHadTextBeforeFocus] = useState(value !== '');
  const label = t(`bloodPressure.form.labels.${name}`);
  const hint = t(`bloodPressure.form.hints.${name}`);

  function leaveField(): void {
    setHadTextBeforeFocus(form.getValues(name) !== '');
    validateFilledNumbers(form);
  }

  function attachInput(input: TextInput | null): void {
    ref(input);
    inputRef(input);
  }

  return (
    <View className={cn('items-center gap-1.5', isLargeText ? 'flex-row' : 'flex-1')}>
      <Text aria-hidden className={cn('font-semibold', isLargeText && 'flex-1')}>
        {label}
      </Text>
      <Input
        ref={attachInput}
        aria-label={label}
        accessibilityHint={hint}
        value={value}
        onChangeText={onChangeText}
        onBlur={leaveField}
        isInvalid={fieldState.invalid}
        autoFocus={autoFocus}
        selectTextOnFocus={hadTextBeforeFocus}
        keyboardType="number-pad"
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant="secondary"
        className={cn(
          'rounded-[20px] px-0 py-0 text-center text-4xl font-bold tracking-tighter',
          isLargeText ? 'min-h-16 w-27' : 'min-h-19 w-full min-[380px]:text-5xl',
        )}
      />
      {!isLargeText && (
        <Text aria-hidden variant="secondary" className="text-center">
          {hint}
        </Text>
      )}
    </View>
  );
}
