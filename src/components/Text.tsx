import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

/** Large styles grow less with the phone's text size, as the system's own do. */
const VARIANTS = {
  figure: { className: 'text-5xl font-bold tracking-tighter', maxScale: 1.25 },
  title: { className: 'text-3xl font-bold tracking-tight', maxScale: 1.25 },
  heading: { className: 'text-xl font-bold tracking-tight', maxScale: 1.7 },
  strong: { className: 'text-lg font-semibold', maxScale: 2 },
  body: { className: 'text-base font-normal', maxScale: 2 },
  secondary: { className: 'text-sm font-normal text-muted', maxScale: 2 },
  caption: { className: 'text-xs font-normal text-muted', maxScale: 1.25 },
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
}

export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={cn('text-foreground', VARIANTS[variant].className, className)}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...props}
    />
  );
}
