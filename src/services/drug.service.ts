import { searchDrugs } from '@/api/generated/sdk.gen';
import type { Drug } from '@/api/generated/types.gen';

export async function fetchDrugs(query: string, signal: AbortSignal): Promise<Drug[]> {
  const { data } = await searchDrugs({ query: { q: query }, signal });
  return data;
}
