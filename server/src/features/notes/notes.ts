import { and, eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { notes } from '../../database/schema/connections';
import type { AppContext } from '../app-context';
import { getAccessibleRecord } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';

const IS_NOTE = and(
  eq(notes.authorId, sql.placeholder('authorId')),
  eq(notes.subjectId, sql.placeholder('subjectId')),
);
const selectNote = definePreparedQuery((database) => database.select().from(notes).where(IS_NOTE));
const deleteNote = definePreparedQuery((database) => database.delete(notes).where(IS_NOTE));

/** Returns an empty string when the author has no note about the subject. */
export function getNoteText({ database }: AppContext, authorId: string, subjectId: string): string {
  return selectNote(database).get({ authorId, subjectId })?.text ?? '';
}

export function getNote(context: AppContext, viewer: Viewer, subjectId: string): { text: string } {
  getAccessibleRecord(context, viewer, subjectId);
  return { text: getNoteText(context, viewer.userId, subjectId) };
}

/** Empty text deletes the note. */
export function saveNote(
  context: AppContext,
  viewer: Viewer,
  subjectId: string,
  text: string,
): void {
  const { database, clock } = context;
  const authorId = viewer.userId;
  getAccessibleRecord(context, viewer, subjectId);
  deleteNote(database).run({ authorId, subjectId });
  if (text === '') return;
  database.insert(notes).values({ authorId, subjectId, text, updatedAt: clock.now() }).run();
}
