import type { IconName } from '@/constants/icons';
import {
  calculateScoreBreakdown,
  type CategoryScore,
  type ScoreCategory,
} from '@/server/src/shared/compatibility-score';
import { findConflicts } from '@/server/src/shared/conflicts';
import type { ProfileFields, VisibleProfileFields } from '@/server/src/shared/profile-fields';
import {
  CATEGORY_QUESTIONS,
  CONFLICT_QUESTIONS,
  GENERAL_QUESTIONS,
} from '@/utils/live-event/conversation-questions';
import { explainConflict } from '@/utils/profiles/conflict-explanations';
import { formatBudget, formatMoveInWindow } from '@/utils/profiles/format-profile';
import { CONFLICT_CATEGORIES, describeAgreement } from '@/utils/profiles/match-reasons';
import { CATEGORY_LABELS } from '@/utils/profiles/profile-labels';
import { hashId, selectByHash } from '@/utils/text/hashing';

const PROMPT_COUNT = 2;

const SMOKING_PHRASES = { no: 'doesn’t smoke', outside: 'smokes outside only', yes: 'smokes' };
const SCALE_PHRASES = {
  cleanliness: { lower: 'is more relaxed about mess', higher: 'keeps things tidier' },
  social: { lower: 'likes more time alone', higher: 'is more social at home' },
  guests: { lower: 'has guests over less often', higher: 'has guests over more often' },
  noise: { lower: 'likes a quieter home', higher: 'likes a livelier home' },
};

type ConversationPrompt = { icon: IconName; topic: string; question: string };

function describeSleepDifference(viewer: ProfileFields, partner: ProfileFields): string {
  if (viewer.sleep !== 'normal' && partner.sleep !== 'normal')
    return `You’re up ${viewer.sleep}, ${partner.firstName}’s up ${partner.sleep}`;
  const isPartnerEarlier = partner.sleep === 'early' || viewer.sleep === 'late';
  return `${partner.firstName} goes to bed ${isPartnerEarlier ? 'earlier' : 'later'}`;
}

function describeDifference(
  category: ScoreCategory,
  viewer: ProfileFields,
  partner: VisibleProfileFields,
): string {
  // A category that differs is visible, so the viewer's values only complete the type.
  const fields = { ...viewer, ...partner };
  const { firstName } = partner;
  switch (category) {
    case 'sleep':
      return describeSleepDifference(viewer, fields);
    case 'smoking':
      return `${firstName} ${SMOKING_PHRASES[fields.smoking]}`;
    case 'budget':
      return `${firstName}’s budget is ${formatBudget(partner)}`;
    case 'moveIn':
      return `${firstName} wants to move ${formatMoveInWindow(partner)}`;
    case 'pets':
      return explainConflict('pets', viewer, partner);
    default:
      return `${firstName} ${SCALE_PHRASES[category][fields[category] < viewer[category] ? 'lower' : 'higher']}`;
  }
}

function getLostPoints({ weight, points }: CategoryScore): number {
  return weight - points;
}

function createCategoryTopic(category: ScoreCategory, topic: string) {
  return { icon: CATEGORY_LABELS[category].icon, topic, questions: CATEGORY_QUESTIONS[category] };
}

function rejectsSmoking(owner: VisibleProfileFields, { smoking = 'no' }: VisibleProfileFields) {
  return owner.requiresNonSmoker === true && smoking !== 'no';
}

/** Prefers conflicts, then the largest visible differences, one agreement, and general questions. */
export function listConversationPrompts(
  viewer: ProfileFields & { userId: string },
  partner: VisibleProfileFields & { userId: string },
): ConversationPrompt[] {
  // A table never names a dealbreaker, nor raises smoking when that is one.
  const avoidsSmoking = rejectsSmoking(viewer, partner) || rejectsSmoking(partner, viewer);
  const conflicts = findConflicts(viewer, partner)
    .filter((conflict) => conflict !== 'dealbreaker')
    .filter((conflict) => conflict !== 'smoking' || !avoidsSmoking);
  const conflictCategories = conflicts.map((conflict) => CONFLICT_CATEGORIES[conflict]);
  if (avoidsSmoking) conflictCategories.push('smoking');
  const scores = calculateScoreBreakdown(viewer, partner).filter(
    ({ category, isPrivate }) => !isPrivate && !conflictCategories.includes(category),
  );

  const conflictTopics = conflicts.map((conflict) => ({
    ...CONFLICT_QUESTIONS[conflict],
    topic: explainConflict(conflict, viewer, partner).replace(/\.$/, ''),
  }));
  const differenceTopics = scores
    .filter((score) => getLostPoints(score) > 0)
    .sort((first, second) => getLostPoints(second) - getLostPoints(first))
    .map(({ category }) =>
      createCategoryTopic(category, describeDifference(category, viewer, partner)),
    );
  const agreementTopics = scores
    .filter((score) => getLostPoints(score) === 0)
    .slice(0, 1)
    .map(({ category }) => createCategoryTopic(category, describeAgreement(category, viewer)));

  // The sum is symmetric, so both phones select the same question for a topic.
  const pairHash = hashId(viewer.userId) + hashId(partner.userId);
  return [...conflictTopics, ...differenceTopics, ...agreementTopics, ...GENERAL_QUESTIONS]
    .slice(0, PROMPT_COUNT)
    .map(({ icon, topic, questions }) => ({
      icon,
      topic,
      question: selectByHash(questions, pairHash),
    }));
}
