import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon icon={CircleAlert} color="danger" size={20} />
      <Text variant="secondary" className="flex-1 font-medium text-danger">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A label above a control, and the control's error or hint below it. */
export function Field({ label, hint, error, className, children }: FieldProps): ReactElement {
  return (
    <View className={cn('gap-2', className)}>
      <Text className="font-semibold">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}
