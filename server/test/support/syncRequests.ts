import sharp from 'sharp';
import type { TestUser } from './testServer.js';

export async function sendPush(user: TestUser, changes: unknown[]) {
  const response = await user.sendRequest('/sync', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ changes }),
  });
  return { status: response.status, ...(await response.json()) };
}

export async function sendPull(user: TestUser, since = 0) {
  const response = await user.sendRequest(`/sync?since=${since}`);
  return response.json();
}

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

export function uploadPhoto(user: TestUser, mealId: string, bytes: Buffer) {
  const body = new FormData();
  body.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return user.sendRequest(`/meals/${mealId}/photo`, { method: 'POST', body });
}

export async function fetchPhotoMetadata(user: TestUser, mealId: string) {
  const response = await user.sendRequest(`/meals/${mealId}/photo`);
  return sharp(await response.arrayBuffer()).metadata();
}
