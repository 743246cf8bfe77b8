import type { Connectivity, Unsubscribe } from '@/src/services/Services';

export class FakeConnectivity implements Connectivity {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  /** Reports the current state to a new listener, as NetInfo does. */
  addListener(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
