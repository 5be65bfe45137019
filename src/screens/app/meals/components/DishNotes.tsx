import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Dish } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColor, type ColorToken } from '@/hooks/useColor';
import { getSourceKey } from '../formatMeal';

const SOURCE_ICONS = { foodTable: BookOpen, model: Camera, manual: PencilLine, edited: PencilLine };

interface NoteProps {
  icon: LucideIcon;
  color: ColorToken;
  text: string;
}

function Note({ icon, color, text }: NoteProps): ReactElement {
  const textColor = useColor(color);
  return (
    <View className="flex-row gap-2">
      <Icon icon={icon} color={color} size={20} />
      <Text variant="secondary" className="flex-1" style={{ color: textColor }}>
        {text}
      </Text>
    </View>
  );
}

/** Says where the values of `dish` come from. */
export function SourceNote({ dish }: { dish: Dish }): ReactElement {
  const { t } = useTranslation();
  const key = getSourceKey(dish);
  const text = t(`meals.dish.sourceHints.${key}`, { foodName: dish.foodName ?? dish.name });
  return <Note icon={SOURCE_ICONS[key]} color="muted" text={text} />;
}

export function ClampNote(): ReactElement {
  const { t } = useTranslation();
  return <Note icon={TriangleAlert} color="warning" text={t('meals.dish.clamped')} />;
}
