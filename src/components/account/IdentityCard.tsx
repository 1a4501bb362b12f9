import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { StatTile } from '@/components/shared/StatTile';
import { Text } from '@/components/shared/Text';
import { useFavouriteCount } from '@/hooks/favourites/useFavouriteCount';
import { useStampCardCounts } from '@/hooks/loyalty/useStampCardCounts';
import type { UserProfile } from '@/lib/api/generated';

const AVATAR_SIZE = 84;
/** A longer name goes below the avatar, where it has the card's full width. */
const MAX_INLINE_NAME_LENGTH = 14;

interface IdentityCardProps {
  profile: UserProfile;
}

export function IdentityCard({ profile: { displayName, homePostcode, photo } }: IdentityCardProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const favouriteCount = useFavouriteCount();
  const { cardCount } = useStampCardCounts();
  const isLongName = (displayName?.length ?? 0) > MAX_INLINE_NAME_LENGTH;

  return (
    <Card padding="large" className="gap-5">
      <View className={clsx('items-center gap-4', !isLongName && 'flex-row')}>
        <Avatar photo={photo} name={displayName} size={AVATAR_SIZE} />
        <View className={clsx('gap-1', isLongName ? 'items-center self-stretch' : 'flex-1')}>
          <Text
            role="heading"
            variant={isLongName ? 'title' : 'headline'}
            className={clsx(isLongName && 'self-stretch text-center')}
          >
            {displayName}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name="home-outline" size={16} color="textMuted" />
            <Text color="textMuted" className="shrink">
              {homePostcode ?? t('profile.noHomeArea')}
            </Text>
          </View>
        </View>
      </View>
      <View className="flex-row gap-3">
        <StatTile
          label={t('profile.favourites')}
          value={favouriteCount}
          onPress={() => navigation.navigate('Tabs', { screen: 'Favourites' })}
        />
        <StatTile
          label={t('profile.stampCards')}
          value={cardCount}
          tone="accent"
          onPress={() => navigation.navigate('Tabs', { screen: 'StampCards' })}
        />
      </View>
    </Card>
  );
}
