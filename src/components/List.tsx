import { ListGroup } from 'heroui-native/list-group';
import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Text } from './Text';

export const LIST_ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 px-4 py-2';

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <ListGroup className="px-0 pt-1 pb-1">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider className="mx-4" />}
          {row}
        </Fragment>
      ))}
    </ListGroup>
  );
}

export interface ListRowContentProps {
  title: string;
  description?: string;
  /** An icon, tile or thumbnail before the text. It gives way at a large text size. */
  leading?: ReactNode;
  /** A value or control after the text. It moves below the text when space is short. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRowContent({
  title,
  description,
  leading,
  trailing,
  isDestructive,
}: ListRowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className={cn('grow py-1.5', isLargeText ? 'basis-full' : 'basis-24')}>
          <Text className={cn('font-medium', isDestructive && 'text-danger')}>{title}</Text>
          {description !== undefined && <Text variant="secondary">{description}</Text>}
        </View>
        {trailing}
      </View>
    </>
  );
}

interface ListRowProps extends ListRowContentProps {
  /** Makes the whole row a button and adds a chevron. */
  onPress?: () => void;
}

export function ListRow({ onPress, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={LIST_ROW_CLASS_NAME}>
        <ListRowContent {...content} />
      </View>
    );
  }
  return (
    <ListGroup.Item
      role="button"
      onPress={() => onPress()}
      className={cn(LIST_ROW_CLASS_NAME, 'active:bg-fill')}
    >
      <ListRowContent {...content} />
      <Icon icon={ChevronRight} color="muted" />
    </ListGroup.Item>
  );
}
