import { afterAll, expect, it } from 'vitest';
import { buildFoodRows } from '../../src/services/catalogue/foods/foodRows.js';
import { createCatalogueServer } from '../support/catalogueServer.js';
import { buildSurveyFood } from '../support/fnddsFixtures.js';

const FOODS = [
  ...[
    'Eggnog',
    'Egg roll',
    'Egg, Benedict',
    'Egg, whole, cooked, NS as to cooking method',
    'Beans and white rice',
    'Rice, white, cooked, made with oil',
    'Rice, white, cooked, NS as to fat',
    'Soy sauce, reduced sodium',
    'Soy sauce',
    'Salmon salad',
    'Fish, salmon, NFS',
    'Strawberry milk',
    'Strawberries, raw',
    'Ice cream, NFS',
    'Soup, miso or tofu',
    'Pizza with meat other than pepperoni',
  ].map((description) => buildSurveyFood(description)),
  buildSurveyFood('Tomatoes, NS as to form, cooked', { code: '70000001' }),
  buildSurveyFood('Tomatoes, raw', { code: '70000002' }),
  buildSurveyFood('Soybean curd', { aliases: ['tofu'] }),
  buildSurveyFood('Coffee, NS as to type'),
  buildSurveyFood('Coffee, NS as to brewed or instant'),
];

const server = await createCatalogueServer();
await server.loadRows('foods', await buildFoodRows(FOODS));
afterAll(() => server.closeServer());

it.each([
  ['egg', 'Egg, whole, cooked'],
  ['EGGS', 'Egg, whole, cooked'],
  ['white rice', 'Rice, white, cooked'],
  ['soy sauce', 'Soy sauce'],
  ['soy suace', 'Soy sauce'],
  ['low salt soy sauce', 'Soy sauce, reduced sodium'],
  ['salmon', 'Fish, salmon'],
  ['salm', 'Fish, salmon'],
  ['sallmon', 'Fish, salmon'],
  ['strawberry', 'Strawberries, raw'],
  ['tomato', 'Tomatoes, raw'],
  ['icecream', 'Ice cream'],
  ['tofu', 'Soybean curd'],
  ['rice with beans', 'Beans and white rice'],
])('answers "%s" with "%s" first', async (query, expected) => {
  const foods = await server.searchFoods(query);

  expect(foods[0]?.name).toBe(expected);
});

it('does not match an ingredient that the name excludes', async () => {
  const foods = await server.searchFoods('pepperoni');

  expect(foods).toEqual([]);
});

it('lists foods once that differ only in survey jargon', async () => {
  const foods = await server.searchFoods('coffee');

  expect(foods.map(({ name }) => name)).toEqual(['Coffee']);
});
