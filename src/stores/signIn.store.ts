import { create } from 'zustand';
import { createDeviceStore } from './persistedStore';

interface PendingSignInState {
  request: { state: string; codeVerifier: string } | null;
}

/** Persisted because Android can end the process while the user reads the emailed code. */
export const usePendingSignInStore = createDeviceStore<PendingSignInState>('pendingSignIn', {
  request: null,
});

interface SignInState {
  status: 'idle' | 'prompting' | 'completing' | 'failed';
}

export const useSignInStore = create<SignInState>(() => ({ status: 'idle' }));
