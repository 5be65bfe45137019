import type { Notifier } from './notifier';

export const nativeNotifier: Notifier = {};
