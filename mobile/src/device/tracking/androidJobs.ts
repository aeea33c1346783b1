import type { Fix } from '@muster/domain/geometry/fix';
import type { TrackingTask } from './types';

/**
 * Android hands over each fix as a job. From Android 16 an app's jobs share a daily allowance of
 * time, and once it is spent no fix arrives. So a job never waits for the server.
 */
export class AndroidJobs {
  private isLingering = false;
  private resolveOpened?: () => void;
  private readonly opened = new Promise<void>((resolve) => (this.resolveOpened = resolve));

  noteAppOpened(): void {
    this.resolveOpened?.();
  }

  async run(task: TrackingTask, fixes: Fix[]): Promise<void> {
    await new Promise<void>((resolve) => void task(fixes, resolve).finally(resolve));
    if (!this.isLingering) await this.linger();
  }

  private async linger(): Promise<void> {
    this.isLingering = true;
    // An app that was started for the task alone is shut down two seconds after its last run.
    // So one run stays open, and its job ends by itself after 15 seconds.
    await this.opened;
    // In the background, timers fire only during a run. This gives those that are due their turn.
    await new Promise((resolve) => setTimeout(resolve));
    this.isLingering = false;
  }
}
