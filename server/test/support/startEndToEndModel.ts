import { once } from 'node:events';
import { serve, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import sharp from 'sharp';

// A mock vision model for the app's end-to-end tests. A test registers a reply and draws its photo
// with the width that it gets back, so parallel tests never receive each other's replies.

const FIRST_PHOTO_WIDTH = 900;

/** 945 mg of sodium is 2.4 g of salt. */
const DEFAULT_DISH = {
  name: 'Salmon rice bowl',
  searchTerm: 'salmon',
  portion: '1 bowl',
  grams: 420,
  sodiumMg: 945,
  potassiumMg: 780,
  energyKcal: 610,
  proteinG: 32,
  fatG: 19,
  carbG: 76,
};

/** Each dish overrides fields of DEFAULT_DISH. */
type ModelReply = object[] | 'disconnect' | 'timeout' | 'refusal' | 'truncated' | 'busy';

interface DishCandidates {
  dishIndex: number;
  name: string;
  candidates: { foodCode: string; name: string }[];
}

const replies: ModelReply[] = [];

function buildCompletion(message: object, finishReason = 'stop') {
  return Response.json({ choices: [{ finish_reason: finishReason, message }] });
}

/** A dish matches the food that has exactly its name. */
function matchFoods(dishes: DishCandidates[]) {
  const matches = dishes.map(({ dishIndex, name, candidates }) => ({
    dishIndex,
    foodCode: candidates.find((candidate) => candidate.name === name)?.foodCode ?? null,
  }));
  return buildCompletion({ content: JSON.stringify({ matches }) });
}

async function findReply(dataUrl: string): Promise<ModelReply> {
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  const { width } = await sharp(jpeg).metadata();
  return replies[width - FIRST_PHOTO_WIDTH] ?? [DEFAULT_DISH];
}

const app = new Hono<{ Bindings: HttpBindings }>();

app.post('/replies', async (context) => {
  const index = replies.push(await context.req.json()) - 1;
  return context.json({ photoWidth: FIRST_PHOTO_WIDTH + index });
});

app.post('/v1/chat/completions', async (context) => {
  const { messages, response_format: responseFormat } = await context.req.json();
  const input = messages.at(-1).content;
  if (responseFormat.json_schema.name === 'food_matches') {
    return matchFoods(JSON.parse(input).dishes);
  }

  const reply = await findReply(input[0].image_url.url);
  switch (reply) {
    case 'disconnect':
      context.env.incoming.socket.destroy();
      return context.body(null);
    case 'timeout':
      await once(context.env.outgoing, 'close');
      return context.body(null);
    case 'refusal':
      return buildCompletion({ content: null, refusal: 'I cannot help with that.' });
    case 'truncated':
      return buildCompletion({ content: '{"dishes":[{"na' }, 'length');
    case 'busy':
      return context.json({ error: 'busy' }, 429);
    default: {
      const dishes = reply.map((dish) => ({ ...DEFAULT_DISH, ...dish }));
      return buildCompletion({ content: JSON.stringify({ dishes }) });
    }
  }
});

serve({ fetch: app.fetch, hostname: '127.0.0.1', port: Number(process.env.PORT) });
