import type { HealthSource } from './healthSource';

export const nativeHealthSource: HealthSource = {};
