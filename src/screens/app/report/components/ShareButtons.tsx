import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { ShareFormat } from '../hooks/useReportSharing';

const BUTTONS = [
  { format: 'image', variant: 'tertiary' },
  { format: 'pdf', variant: 'primary' },
] as const;

interface ShareButtonsProps {
  activeFormat: ShareFormat | null;
  onShare: (format: ShareFormat) => void;
}

/** Both are disabled while one is active, because Android allows one share at a time. */
export function ShareButtons({ activeFormat, onShare }: ShareButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {BUTTONS.map(({ format, variant }) => (
        <Button
          key={format}
          variant={variant}
          label={t(`report.share.${format}`)}
          isLoading={activeFormat === format}
          isDisabled={activeFormat !== null}
          onPress={() => onShare(format)}
          className="min-w-[45%] grow"
        />
      ))}
    </View>
  );
}
