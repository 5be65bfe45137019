import { afterAll, expect, it } from 'vitest';
import { DishSchema } from '../../src/schemas/meal.schema.js';
import { updateCatalogue } from '../../src/services/catalogue/catalogueStore.js';
import { buildFoodRows } from '../../src/services/catalogue/foods/foodRows.js';
import {
  buildRecognizedDish,
  createEstimatorServer,
  requestEstimate,
} from '../support/estimatorServer.js';
import { buildSurveyFood } from '../support/fnddsFixtures.js';
import { replyWithOutput, startMockModelEndpoint } from '../support/mockModelEndpoint.js';

const RAMEN = buildSurveyFood('Ramen bowl, NFS', {
  nutrientsPer100g: {
    sodiumMg: 337,
    potassiumMg: 90,
    energyKcal: 80,
    proteinG: 4,
    fatG: 3,
    carbG: 10,
  },
});
const SOY_SAUCE = buildSurveyFood('Soy sauce');
const RAMEN_DISH = buildRecognizedDish({
  name: 'Shoyu ramen',
  searchTerm: 'ramen',
  portion: '1 bowl',
  grams: 550,
  sodiumMg: 1000,
});

const endpoint = await startMockModelEndpoint();
const server = await createEstimatorServer({ ESTIMATOR_URL: endpoint.url });
await updateCatalogue(server.pool, 'foods', async () => ({
  version: '1',
  rows: await buildFoodRows([RAMEN, SOY_SAUCE]),
}));
afterAll(() => Promise.all([server.closeServer(), endpoint.closeServer()]));

function setModelOutput(dishes: object[], matches: object[] = []) {
  endpoint.setReplies(replyWithOutput({ dishes }), replyWithOutput({ matches }));
}

it('multiplies the table values of the chosen food by the grams of the dish', async () => {
  setModelOutput([RAMEN_DISH], [{ dishIndex: 0, foodCode: RAMEN.code }]);

  const { dishes } = await requestEstimate(server);

  expect(dishes).toEqual([
    {
      id: expect.any(String),
      name: 'Shoyu ramen',
      portion: '1 bowl',
      portionScale: 1,
      grams: 550,
      saltG: 4.70789,
      potassiumMg: 495,
      energyKcal: 440,
      proteinG: 22,
      fatG: 16.5,
      carbG: 55,
      source: 'foodTable',
      foodName: 'Ramen bowl',
      edited: false,
      clamped: false,
    },
  ]);
});

it('offers the model the candidates of each dish', async () => {
  setModelOutput([RAMEN_DISH]);

  await requestEstimate(server);

  expect(JSON.parse(String(endpoint.requests[1].body.messages[1].content))).toEqual({
    dishes: [
      {
        dishIndex: 0,
        name: 'Shoyu ramen',
        candidates: [{ foodCode: RAMEN.code, name: 'Ramen bowl' }],
      },
    ],
  });
});

it('assigns matches by dishIndex, not by their order', async () => {
  setModelOutput(
    [RAMEN_DISH, buildRecognizedDish({ name: 'Soy sauce' })],
    [
      { dishIndex: 1, foodCode: SOY_SAUCE.code },
      { dishIndex: 0, foodCode: RAMEN.code },
    ],
  );

  const { dishes } = await requestEstimate(server);

  expect(dishes).toMatchObject([{ foodName: 'Ramen bowl' }, { foodName: 'Soy sauce' }]);
});

it.each([
  ['chooses no candidate', [{ dishIndex: 0, foodCode: null }]],
  ['chooses a food that was not offered', [{ dishIndex: 0, foodCode: SOY_SAUCE.code }]],
  ['omits the dish', []],
])("uses the model's own values when it %s", async (_, matches) => {
  setModelOutput([RAMEN_DISH], matches);

  const { dishes } = await requestEstimate(server);

  expect(dishes).toMatchObject([{ saltG: 2.54, source: 'model', foodName: null }]);
});

it('skips the second request when no dish has a candidate', async () => {
  setModelOutput([buildRecognizedDish({ name: 'Gyoza' })]);

  await requestEstimate(server);

  expect(endpoint.requests).toHaveLength(1);
});

it.each([
  [{ sodiumMg: 9000 }, { saltG: 20 }],
  [{ sodiumMg: 1e308 }, { saltG: 20 }],
  [{ sodiumMg: -1 }, { saltG: 0 }],
  [{ potassiumMg: 5001 }, { potassiumMg: 5000 }],
  [{ grams: 9000 }, { grams: 5000 }],
])('clamps and flags %j', async (values, expected) => {
  setModelOutput([buildRecognizedDish(values)]);

  const { dishes } = await requestEstimate(server);

  expect(dishes).toMatchObject([{ ...expected, clamped: true }]);
});

it.each([
  ['NUL and line breaks', ' Pork\0\ngyoza ', 'Pork gyoza'],
  ['a lone surrogate', 'Gyoza\ud83e', 'Gyoza'],
  ['an emoji across the length limit', `${'x'.repeat(199)}🥟`, 'x'.repeat(199)],
  ['nothing printable', ' \0', 'Dish'],
])('makes text with %s storable', async (_, text, expectedName) => {
  setModelOutput([buildRecognizedDish({ name: text, searchTerm: text, portion: text })]);

  const { dishes } = await requestEstimate(server);

  expect(DishSchema.parse(dishes[0]).name).toBe(expectedName);
});

it('returns no more dishes than a meal can hold', async () => {
  setModelOutput(Array.from({ length: 31 }, () => buildRecognizedDish()));

  const { dishes } = await requestEstimate(server);

  expect(dishes).toHaveLength(30);
});
