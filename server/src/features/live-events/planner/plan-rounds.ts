import { NUMBER_RANGES } from '../../../shared/limits';
import type { RoundPairs } from '../../../shared/round-pairs';
import { type CandidatePair, listCandidatePairs, type PairingAttendee } from './candidate-pairs';
import { matchRound } from './round-matching';
import { createRoundRobin } from './round-robin';

/** What remains to be planned. */
type PlanState = { pairs: CandidatePair[]; priorities: number[]; roundCount: number };

type PlanStep = {
  /** The state before this round. */
  state: PlanState;
  pairs: CandidatePair[];
  unpairedIndexes: number[];
  /** 0 unless more attendees are unpaired than an odd count requires, or one is out of turn. */
  penalty: number;
};

// An unpaired round adds this to an attendee's priority, and a paired round subtracts 1. Of two
// attendees who were unpaired equally often, the later arrival therefore has the higher priority.
const UNPAIRED_PRIORITY = NUMBER_RANGES.roundCount.max + 1;
const EXCESS_UNPAIRED_PENALTY = 1_000_000;
// In candidate pairs times rounds, of which one plan of 10 rounds for 60 attendees has 17,700.
const BACKTRACKING_BUDGET = 50_000;

function calculatePenalty(priorities: number[], unpairedIndexes: number[]): number {
  const excessCount = unpairedIndexes.length - (priorities.length % 2);
  const minPriority = Math.min(...priorities);
  return unpairedIndexes.reduce(
    (penalty, index) => penalty + (priorities[index] ?? 0) - minPriority,
    excessCount * EXCESS_UNPAIRED_PENALTY,
  );
}

/** Plans one round after another, of which the first ones are fixedRounds. */
function planSteps(state: PlanState, fixedRounds: CandidatePair[][] = []): PlanStep[] {
  const { priorities, roundCount } = state;
  if (roundCount <= 0 || state.pairs.length === 0) return [];

  const pairs = fixedRounds[0] ?? matchRound(state.pairs, priorities, roundCount);
  const pairedIndexes = new Set(pairs.flatMap((pair) => [pair.firstIndex, pair.secondIndex]));
  const unpairedIndexes = [...priorities.keys()].filter((index) => !pairedIndexes.has(index));
  const penalty = calculatePenalty(priorities, unpairedIndexes);
  const nextState = {
    pairs: state.pairs.filter((pair) => !pairs.includes(pair)),
    priorities: priorities.map(
      (priority, index) => priority + (pairedIndexes.has(index) ? -1 : UNPAIRED_PRIORITY),
    ),
    roundCount: roundCount - 1,
  };
  return [
    { state, pairs, unpairedIndexes, penalty },
    ...planSteps(nextState, fixedRounds.slice(1)),
  ];
}

function sumPenalties(steps: PlanStep[]): number {
  return steps.reduce((total, step) => total + step.penalty, 0);
}

/** Yields the plans that defer one pair of a round before the last penalty, latest round first. */
function* generateAlternatives(steps: PlanStep[]): Generator<PlanStep[], undefined> {
  const lastPenaltyIndex = steps.findLastIndex((step) => step.penalty > 0);
  for (const [index, { state, pairs, penalty }] of [...steps.entries()].reverse()) {
    if (index > lastPenaltyIndex || penalty > 0) continue;
    for (const deferredPair of pairs) {
      const allowedPairs = state.pairs.filter((pair) => pair !== deferredPair);
      const round = matchRound(allowedPairs, state.priorities, state.roundCount);
      yield [...steps.slice(0, index), ...planSteps(state, [round])];
    }
  }
}

/** Backtracks when the early rounds leave pairs that cannot fill the later ones. */
function searchSteps(state: PlanState): PlanStep[] {
  let bestSteps = planSteps(state);
  let alternatives = generateAlternatives(bestSteps);
  const attemptCost = state.pairs.length * state.roundCount;
  for (let cost = attemptCost; cost <= BACKTRACKING_BUDGET; cost += attemptCost) {
    const steps = alternatives.next().value;
    if (!steps) break;
    if (sumPenalties(steps) < sumPenalties(bestSteps)) {
      bestSteps = steps;
      alternatives = generateAlternatives(steps);
    }
  }
  if (sumPenalties(bestSteps) === 0) return bestSteps;

  // The search is not exhaustive, but a round-robin fills every round if no pair is excluded.
  const roundRobinSteps = planSteps(state, createRoundRobin(state.pairs, state.priorities.length));
  return sumPenalties(roundRobinSteps) === 0 ? roundRobinSteps : bestSteps;
}

/** Returns roundCount rounds, or fewer if no new pair remains. Equal input gives an equal plan. */
export function planRounds(attendees: PairingAttendee[], roundCount: number): RoundPairs[] {
  const listUserIds = (indexes: number[]) =>
    indexes.flatMap((index) => attendees[index]?.userId ?? []);
  const steps = searchSteps({
    pairs: listCandidatePairs(attendees),
    priorities: attendees.map(
      (attendee) => attendee.unpairedRoundCount * UNPAIRED_PRIORITY - attendee.partnerIds.size,
    ),
    roundCount,
  });
  return steps.map(({ pairs, unpairedIndexes }) => ({
    pairs: pairs.map(({ firstIndex, secondIndex }, index) => ({
      tableNumber: index + 1,
      userIds: listUserIds([firstIndex, secondIndex]),
    })),
    unpairedUserIds: listUserIds(unpairedIndexes),
  }));
}
