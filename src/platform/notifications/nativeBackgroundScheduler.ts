import type { BackgroundScheduler } from './backgroundScheduler';

export const nativeBackgroundScheduler: BackgroundScheduler = {};
