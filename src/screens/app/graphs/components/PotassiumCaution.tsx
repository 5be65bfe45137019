import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function PotassiumCaution(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="flex-row">
      <Icon icon={Info} color="potassium" />
      <Text className="flex-1 text-sm">{t('graphs.potassiumCaution')}</Text>
    </Card>
  );
}
