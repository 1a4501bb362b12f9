import { useLoadedStampCards } from './useStampCards';

export function useStampCardCounts(): { cardCount: number; rewardCount: number } {
  const cards = useLoadedStampCards();
  return { cardCount: cards.length, rewardCount: cards.filter((card) => card.isRedeemable).length };
}
