import { cn } from 'heroui-native/utils';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { isSameYear } from '@/domain/localDate';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { formatDateRange } from '@/i18n/formatDate';
import { useToday } from '@/stores/clock.store';
import type { GraphPeriod } from '../hooks/useGraphPeriod';

interface GraphHeaderProps {
  title: string;
  period: GraphPeriod;
}

export function GraphHeader({ title, period }: GraphHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const endsThisYear = isSameYear(period.range.end, useToday());
  return (
    <View className={cn('gap-2', !isLargeText && 'flex-row items-start')}>
      <View className={cn(!isLargeText && 'flex-1')}>
        <Text variant="strong" role="heading">
          {title}
        </Text>
        <Text variant="secondary" aria-live="polite">
          {formatDateRange(period.range, endsThisYear ? 'monthDay' : 'monthDayYear')}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <IconButton
          icon={ChevronLeft}
          label={t('graphs.previousPeriod')}
          onPress={period.showPrevious}
        />
        <IconButton
          icon={ChevronRight}
          label={t('graphs.nextPeriod')}
          isDisabled={period.isLatest}
          onPress={period.showNext}
        />
      </View>
    </View>
  );
}
