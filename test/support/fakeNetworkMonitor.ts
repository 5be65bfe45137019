import type { NetworkMonitor } from '@/platform/networkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isOnline = true;
  private listener?: (isOnline: boolean) => void;

  watchConnection(listener: (isOnline: boolean) => void) {
    this.listener = listener;
    listener(this.isOnline);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listener?.(isOnline);
  }
}
