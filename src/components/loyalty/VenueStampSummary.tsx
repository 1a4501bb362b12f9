import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useLoadedStampCards } from '@/hooks/loyalty/useStampCards';
import type { StampCardTemplateDetail } from '@/lib/api/generated';
import { stampCardPalettes } from '@/theme/stampCard';

import { DinerStampCard } from './DinerStampCard';
import { StampCardFace } from './StampCardFace';
import { StubLabel } from './StubLabel';

interface VenueStampSummaryProps {
  venueId: string;
  template: StampCardTemplateDetail | null | undefined;
}

/** The diner's next reward and card in progress at a venue, or the blank card that it offers. */
export function VenueStampSummary({ venueId, template }: VenueStampSummaryProps) {
  const navigation = useNavigation();
  const venueCards = useLoadedStampCards().filter((card) => card.venueId === venueId);
  const reward = venueCards.find((card) => card.isRedeemable);
  const collectingCard = venueCards.find((card) => card.state === 'collecting');

  return (
    <>
      {[reward, collectingCard].map(
        (card) =>
          card && (
            <DinerStampCard
              key={card.id}
              card={card}
              size="medium"
              hasPhoto={false}
              onPress={() => navigation.navigate('StampCardDetail', { cardId: card.id })}
            />
          ),
      )}
      {!collectingCard && template?.active && <BlankCard template={template} />}
    </>
  );
}

function BlankCard({ template }: { template: StampCardTemplateDetail }) {
  const { t } = useTranslation('loyalty');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const palette = stampCardPalettes.collecting;

  return (
    <Pressable
      role="button"
      onPress={() => requireSignIn(() => navigation.navigate('Scanner'))}
      className="active:opacity-90"
    >
      <StampCardFace
        title={t('card.offer', { count: template.stampsRequired })}
        rewardText={template.rewardText}
        stamps={0}
        stampsRequired={template.stampsRequired}
        palette={palette}
        size="medium"
      >
        <StubLabel palette={palette} icon="scan" title={t('scanToStamp')} hasChevron />
      </StampCardFace>
    </Pressable>
  );
}
