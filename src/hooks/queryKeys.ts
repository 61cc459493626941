/** Every TanStack Query key. The cache is emptied when the user changes. */
export const queryKeys = {
  draft: (name: string) => ['draft', name],
  lastImport: () => ['lastImport'],
  analysis: (tradeId: string) => ['analysis', tradeId],
  summary: (period: string, start: string) => ['summary', period, start],
};
