import { cn } from 'heroui-native/utils';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader, type StackHeaderProps } from './StackHeader';

/** Leaves room under the focused field for its error message. */
const FOCUSED_FIELD_MARGIN = 56;

interface StackLayoutProps extends StackHeaderProps {
  /** Stays under the header while `children` scroll. */
  toolbar?: ReactNode;
  /** The main actions. They stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen above the tabs: a header, scrolling content and an optional footer. */
export function StackLayout({
  toolbar,
  footer,
  children,
  ...header
}: StackLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background">
      <StackHeader {...header} />
      {toolbar ? <View className="px-4 pb-2">{toolbar}</View> : null}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={cn('grow gap-3 px-4 pt-1', footer ? 'pb-3' : 'pb-safe-offset-4')}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 bg-background px-4 pt-3 pb-safe-offset-4"
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height - insets.bottom)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
