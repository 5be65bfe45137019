import { Image } from 'expo-image';
import { cn } from 'heroui-native/utils';
import Apple from 'lucide-react-native/icons/apple';
import Coffee from 'lucide-react-native/icons/coffee';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Meal } from '@/domain/records';
import { reportError } from '@/platform/dependencies';
import {
  loadPhotoSource,
  recordCachedPhoto,
  type PhotoSource,
} from '@/services/meals/mealPhoto.service';
import { useIsOnline } from '@/stores/network.store';

const SLOT_ICONS = { breakfast: Coffee, lunch: Sandwich, dinner: Soup, snack: Apple };

/** Covers its parent once the photo has loaded; until then the parent's icon shows. */
function PhotoLayer({ mealId, label }: { mealId: string; label: string }): ReactElement | null {
  const isOnline = useIsOnline();
  const [source, setSource] = useState<PhotoSource | null>(null);
  useEffect(() => void loadPhotoSource(mealId).then(setSource, reportError), [mealId]);

  if (!source) return null;
  const isRemote = source.headers !== undefined;
  return (
    <Image
      // Remounting repeats a download that failed while the phone was offline.
      key={String(isRemote && isOnline)}
      source={source}
      accessibilityLabel={label}
      cachePolicy={isRemote ? 'memory-disk' : 'memory'}
      onLoad={isRemote ? () => recordCachedPhoto(mealId) : undefined}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function MealThumbnail({ meal }: { meal: Meal }): ReactElement {
  return (
    <View aria-hidden className="my-1 overflow-hidden rounded-2xl">
      <IconTile icon={SLOT_ICONS[meal.slot]} color="salt" size="lg" />
      {meal.hasPhoto && <PhotoLayer mealId={meal.id} label="" />}
    </View>
  );
}

interface MealBannerProps {
  meal: Meal;
  /** Sets the height. */
  className: string;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function MealBanner({ meal, className, children }: MealBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={cn('items-center justify-center overflow-hidden rounded-3xl', className)}>
      <View className="absolute inset-0 bg-salt opacity-15" />
      <Icon icon={SLOT_ICONS[meal.slot]} color="salt" size={48} />
      {meal.hasPhoto && <PhotoLayer mealId={meal.id} label={t('meals.photo')} />}
      {children}
    </View>
  );
}
