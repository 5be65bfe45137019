import type { Dish } from '../../src/schemas/meal.schema.js';
import type { RecordData } from '../../src/schemas/sync.schema.js';
import { getUtcOffsetMinutes, sampleTime, type DemoDay } from './days.js';
import { DISHES, MENU, type DishName, type MealSlot, type MenuItem } from './menu.js';
import { sampleBoolean, sampleItem, sampleUuid } from './random.js';

const MEAL_TIMES: Record<MealSlot, string> = {
  breakfast: '07:00',
  lunch: '12:10',
  snack: '15:30',
  dinner: '18:20',
};

export interface DemoMeal {
  id: string;
  data: RecordData<'meal'>;
  menuItem: MenuItem;
}

function buildDish(seed: string, name: DishName): Dish {
  const [portion, grams, saltG, potassiumMg, proteinG, fatG, carbG] = DISHES[name];
  return {
    id: sampleUuid(`${seed}/${name}`),
    name,
    portion,
    portionScale: 1,
    grams,
    saltG,
    potassiumMg,
    energyKcal: 4 * proteinG + 9 * fatG + 4 * carbG,
    proteinG,
    fatG,
    carbG,
    source: 'foodTable',
    foodName: name,
    edited: false,
    clamped: false,
  };
}

function generateMeal(day: DemoDay, slot: MealSlot, isHighSalt: boolean): DemoMeal {
  const seed = `${day.date}/${slot}`;
  const { lowSalt, highSalt } = MENU[slot];
  const menuItem = sampleItem(`${seed}/menuItem`, isHighSalt ? highSalt : lowSalt);
  const eatenAt = sampleTime(day, MEAL_TIMES[slot], 25);
  return {
    id: sampleUuid(seed),
    menuItem,
    data: {
      eatenAt: eatenAt.toISOString(),
      utcOffsetMinutes: getUtcOffsetMinutes(eatenAt),
      slot,
      hasPhoto: slot !== 'snack' || sampleBoolean(`${seed}/hasPhoto`, 0.6),
      dishes: menuItem.dishNames.map((name) => buildDish(seed, name)),
    },
  };
}

/** Generates three or four meals. High-salt days become rarer as `day.progress` rises. */
export function generateMeals(day: DemoDay): DemoMeal[] {
  const isHighSaltDay = sampleBoolean(`${day.date}/highSalt`, 1 - 0.82 * day.progress);
  const lowSaltSlot = sampleItem(`${day.date}/lowSaltSlot`, ['breakfast', 'lunch', 'dinner']);
  const slots: MealSlot[] = sampleBoolean(`${day.date}/hasSnack`, 0.6)
    ? ['breakfast', 'lunch', 'snack', 'dinner']
    : ['breakfast', 'lunch', 'dinner'];
  return slots.map((slot) => generateMeal(day, slot, isHighSaltDay && slot !== lowSaltSlot));
}

export function sumSaltG(meals: DemoMeal[]): number {
  return meals.flatMap((meal) => meal.data.dishes).reduce((sum, dish) => sum + dish.saltG, 0);
}
