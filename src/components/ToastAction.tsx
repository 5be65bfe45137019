import { useEffect, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from './Text';

/** A toast can appear under the finger, where the second tap of a double tap would undo the first. */
const ACTIVATION_DELAY_MS = 800;

export interface ToastActionProps {
  label: string;
  onPress: () => void;
}

export function ToastAction({ label, onPress }: ToastActionProps): ReactElement {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Pressable
      role="button"
      disabled={!isActive}
      onPress={() => onPress()}
      hitSlop={12}
      className="max-w-full py-3 active:opacity-60"
    >
      <Text className="font-bold text-background underline">{label}</Text>
    </Pressable>
  );
}
