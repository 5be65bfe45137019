import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import { useSave } from '@/hooks/useSave';

interface DoseButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'isDisabled'> {
  /** Tells screen readers which of several equal buttons this is. */
  doseLabel: string;
  write: () => void;
}

export function DoseButton({
  doseLabel,
  write,
  variant = 'tertiary',
  ...button
}: DoseButtonProps): ReactElement {
  const { t } = useTranslation();
  const runSave = useSave();
  return (
    <Button
      {...button}
      size="md"
      variant={variant}
      accessibilityLabel={t('common.labelAndValue', { label: button.label, value: doseLabel })}
      onPress={() => runSave(write)}
      className="grow px-2"
    />
  );
}
