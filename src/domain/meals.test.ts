import { zMealData } from '@/api/generated/zod.gen';
import { buildDish, buildMeal } from '@test/support/builders';
import {
  getDefaultMealTime,
  getDefaultSlot,
  listRecentDishes,
  listRecentMeals,
  MAX_DISH_COUNT,
} from './meals';

function buildDishes(...names: string[]) {
  return names.map((name) => buildDish({ name }));
}

it.each([
  ['03:59', 'snack'],
  ['04:00', 'breakfast'],
  ['10:59', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
  ['22:00', 'snack'],
])('preselects the slot at %s as %s', (time, expectedSlot) => {
  expect(getDefaultSlot(time)).toBe(expectedSlot);
});

it('limits the dishes of a meal as the API does', () => {
  expect(zMealData.shape.dishes.toJSONSchema().maxItems).toBe(MAX_DISH_COUNT);
});

describe('listRecentMeals', () => {
  it('lists only the latest of the meals with the same dishes', () => {
    const earlierMeal = buildMeal({ dishes: buildDishes('Toast', 'Egg') });
    const laterMeal = buildMeal({ dishes: buildDishes('egg', 'Toast') });

    expect(listRecentMeals([earlierMeal, laterMeal], 'breakfast')).toEqual([laterMeal]);
  });

  it('ranks the selected slot first, then the newest meal', () => {
    const breakfast = buildMeal({ slot: 'breakfast', dishes: buildDishes('Toast') });
    const lunch = buildMeal({ slot: 'lunch', dishes: buildDishes('Soup') });
    const dinner = buildMeal({ slot: 'dinner', dishes: buildDishes('Fish') });

    const meals = listRecentMeals([breakfast, lunch, dinner], 'breakfast');

    expect(meals).toEqual([breakfast, dinner, lunch]);
  });
});

describe('listRecentDishes', () => {
  it('offers a dish with its latest values', () => {
    const meals = [2, 1].map((saltG) => buildMeal({ dishes: [buildDish({ saltG })] }));

    expect(listRecentDishes(meals, '')).toMatchObject([{ saltG: 1 }]);
  });

  it('matches every word of the query, in any order and case', () => {
    const meals = [buildMeal({ dishes: buildDishes('Rice, white', 'Rice, fried') })];

    expect(listRecentDishes(meals, ' White rice ')).toMatchObject([{ name: 'Rice, white' }]);
  });
});

it.each([
  ['today', '2027-01-09', '2027-01-09T09:00:00.000Z'],
  ['an earlier date', '2027-01-08', '2027-01-08T19:00:00.000Z'],
])('returns the default time of a dinner for %s', (_title, date, expected) => {
  const { eatenAt } = getDefaultMealTime(date, 'dinner', new Date('2027-01-09T09:00:00Z'));

  expect(eatenAt).toBe(expected);
});
