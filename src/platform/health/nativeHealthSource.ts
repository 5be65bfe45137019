// Metro resolves nativeHealthSource.ios.ts on iOS, so each bundle holds only its own library.
export { healthConnectSource as nativeHealthSource } from './healthConnect/healthConnectSource';
