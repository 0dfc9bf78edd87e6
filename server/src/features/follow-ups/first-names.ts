import type { AppContext } from '../app-context';
import { findProfileRecord } from '../profiles/profile-records';

const MAX_LISTED_NAME_COUNT = 4;
const LIST_FORMAT = new Intl.ListFormat('en-GB');

/** Sorts the names, so that their order reveals nothing. */
export function listFirstNames(context: AppContext, userIds: string[]): string[] {
  return userIds
    .flatMap((userId) => findProfileRecord(context, userId)?.fields.firstName ?? [])
    .sort((first, second) => first.localeCompare(second, 'en'));
}

/** Returns "Ana", "Ana, Ben and Cy" or "Ana, Ben, Cy and 2 others". */
export function formatNames(names: string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return LIST_FORMAT.format(names);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return LIST_FORMAT.format([...listedNames, `${names.length - listedNames.length} others`]);
}
