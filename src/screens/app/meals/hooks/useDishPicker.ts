import { useNavigation } from '@react-navigation/native';
import type { Dish } from '@/api/generated/types.gen';

type DishListener = (dish: Dish) => void;

// Route parameters must be serializable, so the listener is held here.
let pendingListener: DishListener | null = null;

/** Returns a function that opens Add dish, and calls `onPick` with the dish chosen there. */
export function useDishPicker(): (query: string, onPick: DishListener) => void {
  const navigation = useNavigation();
  return (query, onPick) => {
    setPendingListener(onPick);
    navigation.navigate('AddDish', { query });
  };
}

function setPendingListener(listener: DishListener | null): void {
  pendingListener = listener;
}

/** Hands `dish` to the screen that opened Add dish. */
export function submitPickedDish(dish: Dish): void {
  pendingListener?.(dish);
  setPendingListener(null);
}
