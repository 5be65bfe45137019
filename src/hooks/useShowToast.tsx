import { Toast, useToast } from 'heroui-native/toast';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Text } from '@/components/Text';
import { ToastAction, type ToastActionProps } from '@/components/ToastAction';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

export type ShowToast = (message: string, action?: ToastActionProps) => void;

/** Returns a function that shows a short message, which outlives the calling screen. */
export function useShowToast(): ShowToast {
  const { toast } = useToast();

  function runAction(action: ToastActionProps): void {
    toast.hide('all');
    action.onPress();
  }

  return (message, action) => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(message);
    toast.hide('all');
    toast.show({
      duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
      component: (props) => (
        <Toast
          {...props}
          placement="bottom"
          className="flex-row flex-wrap items-center justify-between gap-x-4 bg-foreground px-5 py-1"
        >
          <Text className="shrink py-3 font-medium text-background">{message}</Text>
          {action && <ToastAction label={action.label} onPress={() => runAction(action)} />}
        </Toast>
      ),
    });
  };
}
