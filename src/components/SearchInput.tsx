import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchInputProps {
  /** Names the field and is its placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, autoFocus }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        variant="secondary"
        className={cn('min-h-14 rounded-4xl bg-surface px-12 text-lg', value === '' && 'pr-3')}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon icon={Search} color="muted" />
      </View>
      {value !== '' && (
        <View className="absolute right-1">
          <IconButton
            icon={X}
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
            className="bg-transparent"
          />
        </View>
      )}
    </View>
  );
}
