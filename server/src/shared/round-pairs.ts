export type RoundPairs = {
  pairs: { tableNumber: number; userIds: string[] }[];
  unpairedUserIds: string[];
};

/**
 * Returns the round that results when plannedRound runs with presentUserIds. The partner of an
 * absent user is unpaired, and the other pairs keep their tables. A present user whom plannedRound
 * lacks is in neither list.
 */
export function deriveRoundPairs(
  plannedRound: RoundPairs,
  presentUserIds: ReadonlySet<string>,
): RoundPairs {
  const isPresent = (userId: string) => presentUserIds.has(userId);
  const round: RoundPairs = {
    pairs: [],
    unpairedUserIds: plannedRound.unpairedUserIds.filter(isPresent),
  };
  for (const pair of plannedRound.pairs) {
    const userIds = pair.userIds.filter(isPresent);
    if (userIds.length === 2) round.pairs.push(pair);
    else round.unpairedUserIds.push(...userIds);
  }
  round.unpairedUserIds.sort();
  return round;
}
