import type { BrowserContext } from '@playwright/test';

/** Every test starts on this Thursday morning. */
const START_TIME = '2027-01-14T09:00:00Z';

/** The time in the browser and in the stand-in. It runs, because animations read it. */
export class Clock {
  private offsetMs = 0;

  constructor(private readonly context: BrowserContext) {}

  async install() {
    this.offsetMs = Date.parse(START_TIME) - Date.now();
    await this.context.clock.install({ time: START_TIME });
  }

  getNowMs() {
    return Date.now() + this.offsetMs;
  }

  /** Jumps to `isoTime` like a device that wakes from sleep: each due timer fires once. */
  async advanceTo(isoTime: string) {
    const durationMs = Date.parse(isoTime) - this.getNowMs();
    this.offsetMs += durationMs;
    await this.context.clock.fastForward(durationMs);
    // The browser's clock was installed slightly after `offsetMs` was taken, so it would lag.
    await this.context.clock.setSystemTime(this.getNowMs());
  }
}
