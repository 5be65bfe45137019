import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { useHealthAction, type HealthActionName } from '../hooks/useHealthAction';

interface HealthActionButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  actionName: HealthActionName;
}

export function HealthActionButton({
  actionName,
  ...props
}: HealthActionButtonProps): ReactElement {
  const action = useHealthAction(actionName);
  return <Button {...action} {...props} />;
}
