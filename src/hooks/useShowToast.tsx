import { Toast, useToast } from 'heroui-native/toast';
import { AccessibilityInfo, Pressable } from 'react-native';
import { Text } from '@/components/Text';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

export type ShowToast = (message: string, action?: ToastAction) => void;

/** Returns a function that shows a short message, which outlives the calling screen. */
export function useShowToast(): ShowToast {
  const { toast } = useToast();

  function runAction(action: ToastAction): void {
    toast.hide('all');
    action.onPress();
  }

  return (message, action) => {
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
          {action && (
            <Pressable
              role="button"
              onPress={() => runAction(action)}
              className="max-w-full py-3 active:opacity-60"
              hitSlop={12}
            >
              <Text className="font-bold text-background underline">{action.label}</Text>
            </Pressable>
          )}
        </Toast>
      ),
    });
  };
}
