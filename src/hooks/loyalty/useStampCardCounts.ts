export function useStampCardCounts() {
  return { cardCount: 0, rewardCount: 0 };
}
