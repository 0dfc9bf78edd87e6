import findMaximumWeightMatching from 'edmonds-blossom-fixed';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { matchRound } from '../../src/features/live-events/planner/round-matching';

const MAX_VERTEX_COUNT = 10;
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500, unbiased: true };

/** Generates the edges of a graph as [firstVertex, secondVertex], in ascending order. */
const edgesArbitrary = fc.integer({ min: 2, max: MAX_VERTEX_COUNT }).chain((vertexCount) => {
  const vertices = [...Array(vertexCount).keys()];
  return fc.subarray(
    vertices.flatMap((first) => vertices.slice(first + 1).map((second) => [first, second])),
  );
});

/** Enumerates every set of edges without a shared vertex. */
function listMatchings(edges) {
  if (edges.length === 0) return [[]];
  const [edge, ...otherEdges] = edges;
  const isCovered = (vertex) => vertex === edge[0] || vertex === edge[1];
  const disjointEdges = otherEdges.filter(
    ([first, second]) => !isCovered(first) && !isCovered(second),
  );
  const matchingsWithEdge = listMatchings(disjointEdges).map((matching) => [edge, ...matching]);
  return [...matchingsWithEdge, ...listMatchings(otherEdges)];
}

/** Returns the total of each objective over the edges of matching. */
function calculateTotals(matching, objectives) {
  return objectives.map((getValue) => matching.reduce((total, edge) => total + getValue(edge), 0));
}

/** Returns the lexicographically greatest totals of any matching, by exhaustive search. */
function findOptimalTotals(edges, objectives) {
  return listMatchings(edges)
    .map((matching) => calculateTotals(matching, objectives))
    .reduce((bestTotals, totals) => {
      const index = totals.findIndex(
        (total, objectiveIndex) => total !== bestTotals[objectiveIndex],
      );
      return index !== -1 && totals[index] > bestTotals[index] ? totals : bestTotals;
    });
}

test.each([3, 100, 2 ** 40])(
  'findMaximumWeightMatching equals exhaustive search for weights up to %i',
  (maxWeight) => {
    const weightArbitrary = fc.integer({ min: 0, max: maxWeight });
    const graphArbitrary = edgesArbitrary.chain((edges) =>
      fc.tuple(...edges.map((edge) => weightArbitrary.map((weight) => [...edge, weight]))),
    );
    const objectives = [() => 1, ([, , weight]) => weight];

    fc.assert(
      fc.property(graphArbitrary, (edges) => {
        const mates = findMaximumWeightMatching(edges, true);

        const matching = edges.filter(
          ([first, second]) => mates[first] === second && mates[second] === first,
        );
        expect(calculateTotals(matching, objectives)).toEqual(findOptimalTotals(edges, objectives));
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test('matchRound maximizes the pair count, then the priority, whatever the values', () => {
  const pairsArbitrary = edgesArbitrary.chain((edges) =>
    fc.tuple(
      ...edges.map(([firstIndex, secondIndex]) =>
        fc.nat(24_000).map((value) => ({ firstIndex, secondIndex, value })),
      ),
    ),
  );
  const lengths = { minLength: MAX_VERTEX_COUNT, maxLength: MAX_VERTEX_COUNT };
  const prioritiesArbitrary = fc.array(fc.constantFrom(-2, -1, 0, 31, 899), lengths);
  const getEdge = (pair) => [pair.firstIndex, pair.secondIndex];

  fc.assert(
    fc.property(pairsArbitrary, prioritiesArbitrary, (pairs, priorities) => {
      const objectives = [() => 1, ([first, second]) => priorities[first] + priorities[second]];

      const matching = matchRound(pairs, priorities, 3).map(getEdge);

      expect(calculateTotals(matching, objectives)).toEqual(
        findOptimalTotals(pairs.map(getEdge), objectives),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
