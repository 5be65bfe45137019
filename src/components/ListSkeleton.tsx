import { Skeleton } from 'heroui-native/skeleton';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from './List';

const TITLE_WIDTHS = ['w-3/5', 'w-4/5', 'w-1/2', 'w-2/3'];

/** Stands in for list rows that are loading. */
export function ListSkeleton({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ListCard>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} className="gap-2.5 p-4">
            <Skeleton variant="pulse" className={cn('h-4 rounded-full bg-fill', width)} />
            <Skeleton variant="pulse" className="h-3 w-1/3 rounded-full bg-fill" />
          </View>
        ))}
      </ListCard>
    </View>
  );
}
