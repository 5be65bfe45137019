import { expireSession } from './session.service';

export async function signOut(): Promise<void> {
  expireSession();
}
