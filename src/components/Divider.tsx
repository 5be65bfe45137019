import { Separator } from 'heroui-native/separator';
import type { ReactElement } from 'react';

export function Divider({ className }: { className?: string }): ReactElement {
  return <Separator thickness={1} className={className} />;
}
