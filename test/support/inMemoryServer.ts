import { randomUUID } from 'node:crypto';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { Change, Drug, ErrorCode, Food } from '@/api/generated/types.gen';
import { buildDish } from './builders';
import { InMemorySyncStore } from './inMemorySyncStore';

interface Reply {
  status: number;
  data?: unknown;
}

export function buildErrorReply(status: number, code: ErrorCode, extraFields = {}): Reply {
  return { status, data: { error: { code, message: code, requestId: 'test' }, ...extraFields } };
}

function createUser(email: string) {
  return {
    account: { id: randomUUID(), email },
    store: new InMemorySyncStore(),
    photoIds: new Set<string>(),
  };
}

type User = ReturnType<typeof createUser>;

/** The API's routes in memory, as an axios adapter. */
export class InMemoryServer {
  /** Each request as `METHOD /path`, in order. */
  readonly requests: string[] = [];
  readonly usersByEmail = new Map<string, User>();
  readonly usersByToken = new Map<string, User>();
  isReachable = true;
  isDatabaseAvailable = true;
  drugs: Drug[] = [];
  foods: Food[] = [];
  estimateMeal = async (): Promise<Reply> => ({
    status: 200,
    data: { dishes: [buildDish({ saltG: 2.4, source: 'model' })] },
  });

  createSession(email: string) {
    const user = this.usersByEmail.get(email) ?? createUser(email);
    const token = randomUUID();
    this.usersByEmail.set(email, user);
    this.usersByToken.set(token, user);
    return { ...user, token };
  }

  readonly handleRequest = async (config: InternalAxiosRequestConfig) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, data } = await this.routeRequest(config);
    const response = { status, statusText: '', data: JSON.stringify(data), headers: {}, config };
    if (status >= 400) throw new AxiosError(`HTTP ${status}`, undefined, config, {}, response);
    return response;
  };

  private async routeRequest(config: InternalAxiosRequestConfig): Promise<Reply> {
    const { pathname, searchParams } = new URL(config.url ?? '', config.baseURL || undefined);
    const route = `${config.method?.toUpperCase()} ${pathname}`;
    this.requests.push(route);
    if (!this.isDatabaseAvailable) return buildErrorReply(503, 'service_unavailable');
    const token = String(config.headers.get('Authorization')).replace('Bearer ', '');
    const user = this.usersByToken.get(token);
    if (!user) return buildErrorReply(401, 'unauthorized');

    const mealId = pathname.split('/')[2];
    const query = searchParams.get('q')?.toLowerCase() ?? '';
    const matchesQuery = (item: Drug | Food) => JSON.stringify(item).toLowerCase().includes(query);

    switch (route.replace(/\/meals\/[^/]+/, '/meals/:id')) {
      case 'GET /account':
        return { status: 200, data: user.account };
      case 'DELETE /account':
        this.usersByEmail.delete(user.account.email);
        for (const [userToken, owner] of this.usersByToken) {
          if (owner === user) this.usersByToken.delete(userToken);
        }
        return { status: 204 };
      case 'DELETE /account/session':
        this.usersByToken.delete(token);
        return { status: 204 };
      case 'GET /sync':
        return { status: 200, data: user.store.pullPage(Number(searchParams.get('since'))) };
      case 'POST /sync':
        return pushChanges(user, JSON.parse(config.data).changes);
      case 'POST /meals/:id/photo':
        if (isMealDeleted(user, mealId)) return buildErrorReply(410, 'meal_deleted');
        user.photoIds.add(mealId);
        return { status: 204 };
      case 'POST /meals/:id/estimate':
        return user.photoIds.has(mealId) ? this.estimateMeal() : buildErrorReply(404, 'not_found');
      case 'DELETE /meals/:id':
        pushChanges(user, [
          { type: 'meal', id: mealId, updatedAt: new Date().toISOString(), data: null },
        ]);
        return { status: 204 };
      case 'GET /drugs':
        return { status: 200, data: this.drugs.filter(matchesQuery) };
      case 'GET /foods':
        return { status: 200, data: this.foods.filter(matchesQuery) };
      default:
        return buildErrorReply(404, 'not_found');
    }
  }
}

function isMealDeleted(user: User, mealId: string) {
  return user.store
    .listChanges()
    .some(({ type, id, data }) => type === 'meal' && id === mealId && data === null);
}

function pushChanges(user: User, changes: Change[]): Reply {
  const result = user.store.pushChanges(changes);
  for (const mealId of user.photoIds) {
    if (isMealDeleted(user, mealId)) user.photoIds.delete(mealId);
  }
  return result.rejected.length > 0
    ? buildErrorReply(422, 'validation_failed', result)
    : { status: 200, data: result };
}
