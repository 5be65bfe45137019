import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { FoodPortion } from '@/api/generated/types.gen';
import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { ListRowContent } from '@/components/List';
import { Text } from '@/components/Text';
import { formatQuantity } from '@/i18n/formatNumber';

interface FoodPortionListProps {
  portions: FoodPortion[];
  selectedDescription: string | null;
  onSelect: (portion: FoodPortion) => void;
}

export function FoodPortionList({
  portions,
  selectedDescription,
  onSelect,
}: FoodPortionListProps): ReactElement {
  const { t } = useTranslation();
  const label = t('meals.dish.portion');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        {portions.map((portion, index) => {
          const isSelected = portion.description === selectedDescription;
          return (
            <Pressable
              key={index}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(portion)}
              className={cn(
                'min-h-13 flex-row items-center gap-3 rounded-2xl px-3 active:opacity-60',
                isSelected && 'bg-fill',
              )}
            >
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accent' : 'muted'}
              />
              <ListRowContent
                title={portion.description}
                trailing={
                  <Text className="text-muted">{formatQuantity(portion.grams, 'g', 1)}</Text>
                }
              />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
