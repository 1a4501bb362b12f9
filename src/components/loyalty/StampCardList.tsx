import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompactRow } from '@/components/shared/CompactRow';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { StatusPill } from '@/components/shared/StatusPill';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { useRefreshControl } from '@/hooks/shared/useRefreshControl';
import type { StampCardDetail } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/formatters';
import { spacing } from '@/theme/dimensions';

import { DinerStampCard } from './DinerStampCard';

const SECTIONS = ['rewards', 'collecting', 'inactive', 'redeemed'] as const;

type Section = (typeof SECTIONS)[number];
type ListItem = Section | StampCardDetail;

function getSection(card: StampCardDetail): Section {
  if (card.state === 'redeemed') return 'redeemed';
  if (card.isRedeemable) return 'rewards';
  return card.isVenueStamping ? 'collecting' : 'inactive';
}

function buildListItems(cards: StampCardDetail[]): ListItem[] {
  return SECTIONS.flatMap((section) => {
    const sectionCards = cards.filter((card) => getSection(card) === section);
    return sectionCards.length > 0 ? [section, ...sectionCards] : [];
  });
}

interface StampCardListProps {
  cards: StampCardDetail[];
  onRefresh: () => Promise<unknown>;
}

export function StampCardList({ cards, onRefresh }: StampCardListProps) {
  const { t } = useTranslation('loyalty');
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomPadding({ hasTabBar: true });

  return (
    <FlashList
      data={buildListItems(cards)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => (typeof item === 'string' ? 'header' : getSection(item))}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={t(`list.sections.${item}`)} className="mb-3" />
        ) : (
          <View className="pb-4">
            <CardItem card={item} />
          </View>
        )
      }
      // A new reward is inserted at the top, where it must be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: spacing[4],
        paddingTop: spacing[2],
        paddingBottom,
      }}
    />
  );
}

function CardItem({ card }: { card: StampCardDetail }) {
  const { t } = useTranslation(['loyalty', 'common']);
  const navigation = useNavigation();
  const openCard = () => navigation.navigate('StampCardDetail', { cardId: card.id });

  if (!card.redeemedAt) return <DinerStampCard card={card} size="medium" onPress={openCard} />;

  return (
    <CompactRow
      photo={card.venue.coverPhoto}
      title={card.rewardText}
      subtitle={card.venue.name}
      onPress={openCard}
    >
      <StatusPill label={t('list.redeemedOn', { date: formatShortDate(card.redeemedAt) })} />
      {!card.venue.isAvailable && <StatusPill label={t('common:unavailable')} />}
    </CompactRow>
  );
}
