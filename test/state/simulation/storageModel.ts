import type { RegionId } from '../../../src/domain/regions';
import type { StorageFault } from '../../support/sqliteFile';

/** The part of the user data that the simulation edits. */
export type Records = {
  regionId: RegionId;
  includesSmallHills: boolean;
  snowWeight: number;
  presetNames: string[];
  favouriteIds: string[];
  heldPassIds: string[];
  notes: Record<string, string>;
};

const FRESH_RECORDS: Records = {
  regionId: 'alps',
  includesSmallHills: false,
  snowWeight: 3,
  presetNames: ['Balanced'],
  favouriteIds: [],
  heldPassIds: [],
  notes: {},
};

/** The rules for saving user data, without a store, a queue or a database. */
export class StorageModel {
  records = FRESH_RECORDS;
  problem: 'readFailed' | 'saveFailed' | null = null;
  hasFaultedSinceLaunch = false;
  /** Counts only the clears that reached the disk. */
  clearCount = 0;
  private fault: StorageFault | null = null;
  private savedRecords = FRESH_RECORDS;

  setFault(fault: StorageFault | null) {
    this.fault = fault;
    this.hasFaultedSinceLaunch ||= fault !== null;
  }

  editRecords(changes: Partial<Records>) {
    this.records = { ...this.records, ...changes };
    if (this.problem !== 'readFailed') this.saveRecords();
  }

  clearRecords() {
    this.records = FRESH_RECORDS;
    this.saveRecords();
    if (this.problem === null) this.clearCount += 1;
  }

  restartProcess() {
    this.hasFaultedSinceLaunch = this.fault !== null;
    this.records = FRESH_RECORDS;
    this.loadRecords();
  }

  retryStorage() {
    if (this.problem === 'readFailed') this.loadRecords();
    else this.saveRecords();
  }

  private loadRecords() {
    this.problem = this.fault === 'read-error' ? 'readFailed' : null;
    if (this.problem === null) this.records = this.savedRecords;
  }

  // A save reads the table schema first, so either fault fails it.
  private saveRecords() {
    this.problem = this.fault === null ? null : 'saveFailed';
    if (this.problem === null) this.savedRecords = this.records;
  }
}
