import type { Stage } from '@/src/domain';
import type { AlertDetails, Notifier, PermissionState, Unsubscribe } from '@/src/services/Services';

export class FakeNotifier implements Notifier {
  permission: PermissionState = 'undetermined';
  /** The user's answer to the system prompt, which appears only while undetermined. */
  promptAnswer: PermissionState = 'granted';
  permissionRequestCount = 0;
  readonly scheduledAlerts: ({ code: string; stage: Stage } & AlertDetails)[] = [];
  private readonly tapListeners = new Set<(code: string) => void>();

  async requestPermission(): Promise<PermissionState> {
    this.permissionRequestCount++;
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async permissionState(): Promise<PermissionState> {
    return this.permission;
  }

  async schedule(code: string, stage: Stage, details: AlertDetails): Promise<void> {
    this.scheduledAlerts.push({ code, stage, ...details });
  }

  addTapListener(listener: (code: string) => void): Unsubscribe {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  tapAlert(code: string): void {
    this.tapListeners.forEach((listener) => listener(code));
  }
}
