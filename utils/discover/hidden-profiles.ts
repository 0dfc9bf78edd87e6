import type { Conflict } from '@/server/src/shared/conflicts';
import { formatList } from '@/server/src/shared/text';
import type { HiddenProfiles } from '@/types/api.generated';
import { formatNumber } from '@/utils/text/format-number';

const MAX_SUMMARY_TOPIC_COUNT = 3;

const CONFLICT_TOPICS: Record<Conflict, string> = {
  dealbreaker: 'dealbreakers',
  pets: 'pets',
  smoking: 'smoking',
  rentAboveBudget: 'rent',
  bothHaveRoom: 'having a room too',
  moveInMismatch: 'dates',
  budgetMismatch: 'budget',
};

/** Skips a conflict that a newer server has added. */
function listTopics(conflicts: Conflict[]): string[] {
  return conflicts.map((conflict) => CONFLICT_TOPICS[conflict]).filter(Boolean);
}

/** "14 hidden: dates, rent, pets" */
export function summarizeHiddenProfiles({ count, conflicts }: HiddenProfiles): string {
  if (count === 0) return 'No one hidden: everyone here could work';
  const topics = listTopics(conflicts).slice(0, MAX_SUMMARY_TOPIC_COUNT);
  const suffix = conflicts.length > topics.length ? ' and more' : '';
  return `${formatNumber(count)} hidden: ${topics.join(', ')}${suffix}`;
}

export function describeHiddenProfiles({ count, conflicts }: HiddenProfiles): string {
  const subject = count === 1 ? '1 person is' : `${formatNumber(count)} people are`;
  return `${subject} hidden because of ${formatList(listTopics(conflicts))}.`;
}
