import {
  type Query,
  type QueryClient,
  type QueryKey,
  replaceEqualDeep,
} from '@tanstack/react-query';

import type { Event, FollowState, Note, Profile, ProfileSummary } from '@/types/api.generated';

/** A notification holds only a summary of its profile. Every other response holds all of it. */
export type FollowTarget = Profile | (ProfileSummary & FollowState);

export type ProfileChange = {
  userId: string;
  /** null removes the profile. */
  fields: Partial<Profile> | null;
  /** The profile before the change, if it is known. */
  previous?: FollowTarget;
};

/** Returning undefined removes the event. */
type EventTransform = (event: Event) => Event | undefined;

/** Tells where the data of one query holds profiles, events and notes. */
export type QueryRecords<Data> = {
  /** Every query whose key starts with this one has data of type Data. */
  queryKey: QueryKey;
  listProfiles?(data: Data): Profile[];
  updateProfile?(data: Data, change: ProfileChange): Data | undefined;
  listEvents?(data: Data): Event[];
  mapEvents?(data: Data, transform: EventTransform): Data | undefined;
  findNote?(data: Data, userId: string): Note | undefined;
  updateNote?(data: Data, userId: string, note: Note): Data;
};

type CachedRecord<Value> = { record: Value; updatedAt: number };

export function applyProfileChange<Target extends FollowTarget>(
  profile: Target,
  { userId, fields }: ProfileChange,
): Target | undefined {
  if (profile.userId !== userId) return profile;
  return fields ? { ...profile, ...fields } : undefined;
}

/** Reads and updates the records that several queries hold copies of. */
export class RecordCache {
  constructor(
    readonly queryClient: QueryClient,
    private readonly declarations: QueryRecords<unknown>[],
  ) {}

  findProfile(userId: string): CachedRecord<Profile> | undefined {
    return this.findLatestRecord((records, data) =>
      records.listProfiles?.(data).find((profile) => profile.userId === userId),
    );
  }

  /** Lists every copy in sourceQuery, or by default in all queries. */
  listProfiles(sourceQuery?: Query): Profile[] {
    return this.listLoadedQueries()
      .filter(({ query }) => !sourceQuery || query === sourceQuery)
      .flatMap(({ records, query }) => records.listProfiles?.(query.state.data) ?? []);
  }

  updateProfile(change: ProfileChange): void {
    this.updateQueries((records, data) =>
      records.updateProfile ? records.updateProfile(data, change) : data,
    );
  }

  findEvent(eventId: string): CachedRecord<Event> | undefined {
    return this.findLatestRecord((records, data) =>
      records.listEvents?.(data).find((event) => event.id === eventId),
    );
  }

  mapEvents(transform: EventTransform): void {
    this.updateQueries((records, data) =>
      records.mapEvents ? records.mapEvents(data, transform) : data,
    );
  }

  updateEvent(eventId: string, transform: EventTransform): void {
    this.mapEvents((event) => (event.id === eventId ? transform(event) : event));
  }

  findNote(userId: string): CachedRecord<Note> | undefined {
    return this.findLatestRecord((records, data) => records.findNote?.(data, userId));
  }

  updateNote(userId: string, note: Note): void {
    this.updateQueries((records, data) => records.updateNote?.(data, userId, note) ?? data);
  }

  private listLoadedQueries() {
    return this.declarations.flatMap((records) =>
      this.queryClient
        .getQueryCache()
        .findAll({ queryKey: records.queryKey })
        .filter((query) => query.state.data !== undefined)
        .map((query) => ({ records, query })),
    );
  }

  private findLatestRecord<Value>(
    findRecord: (records: QueryRecords<unknown>, data: unknown) => Value | undefined,
  ): CachedRecord<Value> | undefined {
    const latestQueries = this.listLoadedQueries().sort(
      (first, second) => second.query.state.dataUpdatedAt - first.query.state.dataUpdatedAt,
    );
    for (const { records, query } of latestQueries) {
      const record = findRecord(records, query.state.data);
      if (record) return { record, updatedAt: query.state.dataUpdatedAt };
    }
    return undefined;
  }

  /** Keeps each query's dataUpdatedAt, which the offline banner shows. */
  private updateQueries(
    updateData: (records: QueryRecords<unknown>, data: unknown) => unknown,
  ): void {
    for (const { records, query } of this.listLoadedQueries()) {
      const data = replaceEqualDeep(query.state.data, updateData(records, query.state.data));
      if (data !== query.state.data) query.setState({ data });
    }
  }
}
