import Armchair from 'lucide-react-native/icons/armchair';
import Coffee from 'lucide-react-native/icons/coffee';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Repeat from 'lucide-react-native/icons/repeat';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { StackLayout } from '@/layouts/Stack.layout';
import { PostureIllustration } from './components/PostureIllustration';

const STEPS = [
  { name: 'prepare', icon: Coffee },
  { name: 'sit', icon: Armchair },
  { name: 'cuff', icon: HeartPulse },
  { name: 'repeat', icon: Repeat },
  { name: 'routine', icon: Sunrise },
] as const;

export function MeasuringGuideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('bloodPressure.guide.title')}>
      <PostureIllustration />
      <ListCard>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`bloodPressure.guide.steps.${name}.title`)}
            description={t(`bloodPressure.guide.steps.${name}.description`)}
          />
        ))}
      </ListCard>
      <Text variant="secondary" className="px-4 text-center">
        {t('bloodPressure.guide.footer')}
      </Text>
    </StackLayout>
  );
}
