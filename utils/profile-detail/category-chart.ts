import type { ScoreCategory } from '@/server/src/shared/compatibility-score';
import { NUMBER_RANGES, type Range } from '@/server/src/shared/limits';
import {
  SLEEP_SCHEDULES,
  SMOKING_HABITS,
  type VisibleProfileFields,
} from '@/server/src/shared/profile-fields';

const SCALE_STEPS = Array.from({ length: NUMBER_RANGES.scale.max }, (_, index) => index + 1);

export type StepChartData = { stepCount: number; profileIndex: number; viewerIndex?: number };
/** The ranges are fractions of the chart's width. */
type RangeChartData = { profileRange: Range; viewerRange?: Range };

export type CategoryChartData =
  | ({ kind: 'steps' } & StepChartData)
  | ({ kind: 'ranges' } & RangeChartData)
  | { kind: 'labels'; profileLabel: string; viewerLabel?: string }
  | { kind: 'private' | 'differentCurrency' };

function createStepChart<Step>(
  steps: readonly Step[],
  profileStep: Step | undefined,
  viewerStep: Step | undefined,
): CategoryChartData {
  if (profileStep === undefined) return { kind: 'private' };
  return {
    kind: 'steps',
    stepCount: steps.length,
    profileIndex: steps.indexOf(profileStep),
    viewerIndex: viewerStep === undefined ? undefined : steps.indexOf(viewerStep),
  };
}

function createRangeChart(profileRange?: Range, viewerRange?: Range): CategoryChartData {
  if (!profileRange) return { kind: 'private' };
  const axisMin = Math.min(profileRange.min, viewerRange?.min ?? Infinity);
  const axisLength = Math.max(profileRange.max, viewerRange?.max ?? -Infinity) - axisMin;
  const scaleRange = ({ min, max }: Range): Range =>
    axisLength === 0
      ? { min: 0, max: 1 }
      : { min: (min - axisMin) / axisLength, max: (max - axisMin) / axisLength };

  return {
    kind: 'ranges',
    profileRange: scaleRange(profileRange),
    viewerRange: viewerRange && scaleRange(viewerRange),
  };
}

function getBudgetRange({ budgetMin, budgetMax }: VisibleProfileFields): Range | undefined {
  if (budgetMin === undefined || budgetMax === undefined) return undefined;
  return { min: budgetMin, max: budgetMax };
}

function getMoveInRange({ moveInFrom, moveInTo }: VisibleProfileFields): Range | undefined {
  if (!moveInFrom || !moveInTo) return undefined;
  return { min: Date.parse(moveInFrom), max: Date.parse(moveInTo) };
}

function getPetLabel({ hasPet, acceptsPets }: VisibleProfileFields): string {
  if (hasPet) return 'Has one';
  return acceptsPets ? 'Accepts' : 'No pets';
}

/** Charts profile's answer, beside viewer's when there is a viewer. */
export function createCategoryChart(
  category: ScoreCategory,
  profile: VisibleProfileFields,
  viewer?: VisibleProfileFields,
): CategoryChartData {
  switch (category) {
    case 'sleep':
      return createStepChart(SLEEP_SCHEDULES, profile.sleep, viewer?.sleep);
    case 'smoking':
      return createStepChart(SMOKING_HABITS, profile.smoking, viewer?.smoking);
    case 'budget': {
      const budget = getBudgetRange(profile);
      if (budget && viewer && viewer.currency !== profile.currency)
        return { kind: 'differentCurrency' };
      return createRangeChart(budget, viewer && getBudgetRange(viewer));
    }
    case 'moveIn':
      return createRangeChart(getMoveInRange(profile), viewer && getMoveInRange(viewer));
    case 'pets':
      if (profile.hasPet === undefined) return { kind: 'private' };
      return {
        kind: 'labels',
        profileLabel: getPetLabel(profile),
        viewerLabel: viewer && getPetLabel(viewer),
      };
    default:
      return createStepChart(SCALE_STEPS, profile[category], viewer?.[category]);
  }
}
