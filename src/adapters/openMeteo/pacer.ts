import type { Clock, ForecastOptions, QuotaEntry, QuotaLog } from '../../ports';
import { alignEntries, compactEntries, findSendTimeMs, removeEntry } from './quota';
import { waitUnlessAborted } from './waitUnlessAborted';

/** Units that are logged for a request in flight. Call one of the methods when it ends. */
export type Reservation = {
  /** Moves the entry to the current time, the latest at which the server can have counted it. */
  chargeUnits(): void;
  refundUnits(): void;
};

type PacingOptions = Pick<ForecastOptions, 'signal' | 'quotaLog'>;

export type Pacer = {
  /** Waits in order of arrival until `units` fit the quota. Resolves with `null` on abort. */
  reserveUnits(units: number, options: PacingOptions): Promise<Reservation | null>;
  /** Grants no reservation before `endMs`. */
  pauseUntil(endMs: number): void;
};

type Waiter = PacingOptions & { units: number; grant(reservation: Reservation): void };

/** `onPause` receives the resume time, or `null`, whenever the pacer has re-evaluated it. */
export function createPacer(clock: Clock, onPause: ForecastOptions['onPause']): Pacer {
  const waiters = new Set<Waiter>();
  let pause: { startMs: number; endMs: number } | null = null;
  let cancelTimer: (() => void) | null = null;

  function updateSchedule(): void {
    const nowMs = clock.getNowMs();
    const resumesAtMs = getPauseEndMs(nowMs) ?? grantReservations(nowMs);
    cancelTimer?.();
    cancelTimer =
      resumesAtMs === null ? null : clock.startTimer(resumesAtMs - nowMs, updateSchedule);
    onPause(resumesAtMs);
  }

  /** A clock set back to before the pause ends it, since a further 429 costs nothing. */
  function getPauseEndMs(nowMs: number): number | null {
    return pause !== null && pause.startMs <= nowMs && nowMs < pause.endMs ? pause.endMs : null;
  }

  /** Returns the time at which the first remaining waiter fits, or `null` if none remains. */
  function grantReservations(nowMs: number): number | null {
    for (const waiter of waiters) {
      const { units, quotaLog, signal } = waiter;
      // Waiters that share an aborted signal are removed one at a time.
      if (signal.aborted) continue;

      const entries = compactEntries(alignEntries(quotaLog.readEntries(), nowMs), nowMs);
      const sendTimeMs = findSendTimeMs(entries, units, nowMs);
      if (sendTimeMs > nowMs) {
        // Unless the alignment is saved, entries from the future would never age.
        quotaLog.writeEntries(entries);
        return sendTimeMs;
      }
      const entry = { atMs: nowMs, units };
      waiters.delete(waiter);
      quotaLog.writeEntries([...entries, entry]);
      waiter.grant(createReservation(entry, quotaLog, clock));
    }
    return null;
  }

  return {
    reserveUnits(units, { signal, quotaLog }) {
      return waitUnlessAborted<Reservation>(signal, (grant) => {
        const waiter = { units, signal, quotaLog, grant };
        waiters.add(waiter);
        updateSchedule();
        return () => {
          waiters.delete(waiter);
          updateSchedule();
        };
      });
    },

    pauseUntil(endMs) {
      const nowMs = clock.getNowMs();
      pause = { startMs: nowMs, endMs: Math.max(endMs, getPauseEndMs(nowMs) ?? endMs) };
      updateSchedule();
    },
  };
}

function createReservation(entry: QuotaEntry, quotaLog: QuotaLog, clock: Clock): Reservation {
  return {
    chargeUnits() {
      const nowMs = clock.getNowMs();
      const otherEntries = alignEntries(removeEntry(quotaLog.readEntries(), entry), nowMs);
      quotaLog.writeEntries([...otherEntries, { atMs: nowMs, units: entry.units }]);
    },
    refundUnits() {
      quotaLog.writeEntries(removeEntry(quotaLog.readEntries(), entry));
    },
  };
}
