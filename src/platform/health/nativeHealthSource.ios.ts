export { healthKitSource as nativeHealthSource } from './healthKit/healthKitSource';
