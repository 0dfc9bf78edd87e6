import { gt, lte, max, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/prepared-query';
import { profileChanges } from '../../database/schema/profiles';
import { getCellCenter } from '../../lib/geohash';
import type { Coordinates } from '../../shared/distance';
import {
  findProfileRecord,
  listProfileRecords,
  type ProfileRecord,
} from '../profiles/profile-records';
import { getPublicFields } from '../profiles/profile-view';
import { createCandidate, type Candidate } from './candidate';

const LOAD_BATCH_SIZE = 500;

/** The candidates of one geohash6 cell, who share one distance from any viewer. */
export type CandidateCell = { center: Coordinates; candidates: Candidate[] };

const selectChanges = definePreparedQuery((database) =>
  database
    .select()
    .from(profileChanges)
    .where(gt(profileChanges.sequence, sql.placeholder('sequence')))
    .orderBy(profileChanges.sequence),
);

/** An in-memory copy of the discoverable profiles, holding only the fields visible to everyone. */
export class CandidateIndex {
  private readonly cellsByGeohash6 = new Map<string, CandidateCell>();
  private readonly cellsByUserId = new Map<string, CandidateCell>();
  private appliedSequence: number;

  constructor(private readonly database: Database) {
    const lastChange = database
      .select({ sequence: max(profileChanges.sequence) })
      .from(profileChanges)
      .get();
    this.appliedSequence = lastChange?.sequence ?? 0;

    let afterUserId: string | undefined = '';
    while (afterUserId !== undefined) {
      const records = listProfileRecords({ database }, { afterUserId, limit: LOAD_BATCH_SIZE });
      for (const record of records) this.addRecord(record);
      afterUserId = records.at(-1)?.userId;
    }
  }

  /** Call it outside a transaction: the index cannot undo a change that is rolled back. */
  getCells(): Iterable<CandidateCell> {
    this.applyChanges();
    return this.cellsByGeohash6.values();
  }

  applyChanges(): void {
    const { database } = this;
    for (const change of selectChanges(database).all({ sequence: this.appliedSequence })) {
      this.removeUser(change.userId);
      const record = findProfileRecord({ database }, change.userId);
      if (record) this.addRecord(record);
      this.appliedSequence = change.sequence;
    }
  }

  deleteAppliedChanges(): void {
    this.database
      .delete(profileChanges)
      .where(lte(profileChanges.sequence, this.appliedSequence))
      .run();
  }

  private addRecord(record: ProfileRecord): void {
    if (record.privacy.isPaused) return;
    const { geohash6 } = record.searchArea;
    const cell = this.cellsByGeohash6.get(geohash6) ?? {
      center: getCellCenter(geohash6),
      candidates: [],
    };
    cell.candidates.push(createCandidate(record, getPublicFields(record)));
    this.cellsByGeohash6.set(geohash6, cell);
    this.cellsByUserId.set(record.userId, cell);
  }

  private removeUser(userId: string): void {
    const cell = this.cellsByUserId.get(userId);
    if (!cell) return;
    cell.candidates = cell.candidates.filter((candidate) => candidate.userId !== userId);
    this.cellsByUserId.delete(userId);
  }
}
