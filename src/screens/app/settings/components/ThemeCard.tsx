import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useSave } from '@/hooks/useSave';
import { THEMES, useThemeStore } from '@/stores/theme.store';

export function ThemeCard(): ReactElement {
  const { t } = useTranslation();
  const runSave = useSave();
  const { theme } = useThemeStore();
  return (
    <Card className="gap-2">
      <SegmentedControl
        label={t('settings.sections.appearance')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={(value) => runSave(() => useThemeStore.setState({ theme: value }))}
      />
      <Text variant="secondary" className="px-1">
        {t('settings.themeHint')}
      </Text>
    </Card>
  );
}
