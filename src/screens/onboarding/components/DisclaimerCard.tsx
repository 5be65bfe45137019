import { Checkbox } from 'heroui-native/checkbox';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/form/Field';
import { Text } from '@/components/Text';

interface DisclaimerCardProps {
  isAccepted: boolean;
  isInvalid: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function DisclaimerCard({
  isAccepted,
  isInvalid,
  onChange,
}: DisclaimerCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <Text variant="secondary">{t('common.disclaimer')}</Text>
      <Pressable
        role="checkbox"
        aria-checked={isAccepted}
        aria-label={t('onboarding.accept')}
        onPress={() => onChange(!isAccepted)}
        className="-my-1.5 min-h-12 flex-row items-center gap-3"
      >
        <Checkbox
          variant="secondary"
          role="none"
          aria-hidden
          tabIndex={-1}
          isSelected={isAccepted}
          onSelectedChange={onChange}
          className={cn(
            'size-7',
            !isAccepted && 'border-2 border-muted',
            isInvalid && 'border-danger',
          )}
        />
        <Text className="flex-1 font-semibold">{t('onboarding.accept')}</Text>
      </Pressable>
      {isInvalid && <FieldError message={t('onboarding.acceptRequired')} />}
    </Card>
  );
}
