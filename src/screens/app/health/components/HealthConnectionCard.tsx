import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { STATUS_ACTIONS } from '../hooks/useHealthAction';
import { useHealthConnection } from '../hooks/useHealthConnection';
import { HealthActionButton } from './HealthActionButton';

/** It never navigates, because profile setup shows it while no other route exists. */
export function HealthConnectionCard(): ReactElement {
  const { status, icon, color, title, message } = useHealthConnection();
  const [actionName] = STATUS_ACTIONS[status];
  return (
    <Notice icon={icon} color={color} title={title} message={message}>
      {actionName && (
        <HealthActionButton
          actionName={actionName}
          variant="secondary"
          size="md"
          className="grow"
        />
      )}
    </Notice>
  );
}
