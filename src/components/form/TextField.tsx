import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { Text } from '../Text';
import { Field } from './Field';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Shown inside the field, after the value. */
  unit?: string;
  /** Other fields to validate again when this one changes. */
  dependentFields?: FieldPath<Values>[];
}

/** A labelled text input that is bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  unit,
  dependentFields,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentFields } });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <View className="justify-center">
        <Input
          ref={ref}
          aria-label={label}
          accessibilityHint={unit}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={fieldState.invalid}
          variant="secondary"
          className={cn('min-h-14 rounded-2xl px-4 py-3 text-lg', unit !== undefined && 'pr-16')}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text aria-hidden variant="secondary" className="pointer-events-none absolute right-4">
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}

/** A `TextField` with the decimal keypad. Its value is text; `createNumberSchema` parses it. */
export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return <TextField keyboardType="decimal-pad" returnKeyType="done" {...props} />;
}
