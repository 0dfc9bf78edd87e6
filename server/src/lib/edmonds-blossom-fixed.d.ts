declare module 'edmonds-blossom-fixed' {
  /** Returns, for each vertex up to the highest in edges, its matched vertex or -1. */
  function findMaximumWeightMatching(
    edges: [firstVertex: number, secondVertex: number, weight: number][],
    isMaximumCardinality?: boolean,
  ): number[];
  export = findMaximumWeightMatching;
}
