import { uniq } from 'es-toolkit/array';
import { cn } from 'heroui-native/utils';
import { useRef, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { PRESSURE_FIELDS, type PressureField } from '@/domain/bloodPressure';
import { isAboveRange } from '@/domain/readingInput';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { cancelListening } from '@/services/speech.service';
import { changeNumberText, fillNumbers, type ReadingForm } from '../readingForm';
import { PressureInput } from './PressureInput';
import { VoiceEntry } from './VoiceEntry';

interface PressureFieldsProps {
  form: ReadingForm;
  autoFocus: boolean;
}

export function PressureFields({ form, autoFocus }: PressureFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const values = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const messages = [errors.systolic?.message, errors.diastolic?.message, errors.pulse?.message];
  const isAnyAboveRange = PRESSURE_FIELDS.some((name) => isAboveRange(name, values[name] ?? ''));
  useAnnouncement(isAnyAboveRange ? t('bloodPressure.veryHigh.message') : undefined);
  // `form.setFocus` waits for a timer, during which the next digit could reach the wrong field.
  const inputsRef = useRef(new Map<PressureField, TextInput | null>());

  function changeText(name: PressureField, text: string): void {
    // A late speech result must not replace what the user types.
    cancelListening();
    const nextField = changeNumberText(form, name, text);
    if (nextField) inputsRef.current.get(nextField)?.focus();
  }

  return (
    <Card>
      <View className={cn('gap-2', !isLargeText && 'flex-row')}>
        {PRESSURE_FIELDS.map((name, index) => (
          <PressureInput
            key={name}
            form={form}
            name={name}
            autoFocus={autoFocus && index === 0}
            inputRef={(input) => void inputsRef.current.set(name, input)}
            onChangeText={(text) => changeText(name, text)}
          />
        ))}
      </View>
      {uniq(messages.filter(Boolean)).map((message) => (
        <FieldError key={message} message={message} />
      ))}
      {isAnyAboveRange && (
        <View accessible role="alert" aria-live="polite" className="rounded-2xl bg-warning/10 p-4">
          <Text>{t('bloodPressure.veryHigh.message')}</Text>
        </View>
      )}
      <VoiceEntry onRecognized={(spokenValues) => fillNumbers(form, spokenValues, 'voice')} />
    </Card>
  );
}
