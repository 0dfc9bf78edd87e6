import { gt, lte, max, sql } from 'drizzle-orm';

import { type Database, runBulkRead } from '../../database/connection';
import { definePreparedQuery } from '../../database/prepared-query';
import { profileChanges, searchAreas } from '../../database/schema/profiles';
import { getCellCenter } from '../../lib/geohash';
import type { Coordinates } from '../../shared/distance';
import { findProfileRecord } from '../profiles/profile-records';
import { getPublicFields } from '../profiles/profile-view';
import { type Candidate, createCandidate } from './candidate';

/** The candidates of one geohash6 cell, who share one distance from any viewer. */
type CandidateCell = { center: Coordinates; candidates: Candidate[] };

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
  private readonly candidatesByUserId = new Map<string, Candidate>();
  private appliedSequence: number;

  constructor(private readonly database: Database) {
    const lastChange = database
      .select({ sequence: max(profileChanges.sequence) })
      .from(profileChanges)
      .get();
    this.appliedSequence = lastChange?.sequence ?? 0;

    // Loading by cell makes each cell's candidates adjacent in memory, which speeds up every scan.
    const rows = database
      .select({ userId: searchAreas.userId })
      .from(searchAreas)
      .orderBy(searchAreas.geohash6, searchAreas.userId)
      .all();
    runBulkRead(database, () => {
      for (const { userId } of rows) this.addUser(userId);
    });
  }

  listCells(excludedIds: string[]): CandidateCell[] {
    const candidatesByUserId = this.getCandidatesByUserId();
    const excludedCandidates = new Set(
      excludedIds.flatMap((id) => candidatesByUserId.get(id) ?? []),
    );
    const affectedCells = new Set(
      [...excludedCandidates].map(({ geohash6 }) => this.cellsByGeohash6.get(geohash6)),
    );
    return [...this.cellsByGeohash6.values()].map((cell) => {
      if (!affectedCells.has(cell)) return cell;
      const candidates = cell.candidates.filter((candidate) => !excludedCandidates.has(candidate));
      return { center: cell.center, candidates };
    });
  }

  getCandidatesByUserId(): ReadonlyMap<string, Candidate> {
    this.applyChanges();
    return this.candidatesByUserId;
  }

  applyChanges(): void {
    const { database } = this;
    if (database.$client.inTransaction) {
      throw new Error('CandidateIndex cannot be read in a transaction, which could roll back');
    }
    for (const change of selectChanges(database).all({ sequence: this.appliedSequence })) {
      this.removeUser(change.userId);
      this.addUser(change.userId);
      this.appliedSequence = change.sequence;
    }
  }

  deleteAppliedChanges(): void {
    this.database
      .delete(profileChanges)
      .where(lte(profileChanges.sequence, this.appliedSequence))
      .run();
  }

  private addUser(userId: string): void {
    const record = findProfileRecord({ database: this.database }, userId);
    if (!record || record.privacy.isPaused) return;
    const { geohash6 } = record.searchArea;
    const cell = this.cellsByGeohash6.get(geohash6) ?? {
      center: getCellCenter(geohash6),
      candidates: [],
    };
    const candidate = createCandidate(record, getPublicFields(record));
    cell.candidates.push(candidate);
    this.cellsByGeohash6.set(geohash6, cell);
    this.candidatesByUserId.set(record.userId, candidate);
  }

  private removeUser(userId: string): void {
    const candidate = this.candidatesByUserId.get(userId);
    const cell = candidate && this.cellsByGeohash6.get(candidate.geohash6);
    if (!cell) return;
    cell.candidates.splice(cell.candidates.indexOf(candidate), 1);
    this.candidatesByUserId.delete(userId);
    if (cell.candidates.length === 0) this.cellsByGeohash6.delete(candidate.geohash6);
  }
}
