import { useNavigation } from '@react-navigation/native';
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
const MAX_HEADLINE_NAME_LENGTH = 16;

interface IdentityCardProps {
  profile: UserProfile;
}

export function IdentityCard({ profile: { displayName, homePostcode, photo } }: IdentityCardProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const favouriteCount = useFavouriteCount();
  const { cardCount } = useStampCardCounts();
  const isLongName = (displayName?.length ?? 0) > MAX_HEADLINE_NAME_LENGTH;

  return (
    <Card padding="large" className="gap-5">
      <View className="flex-row items-center gap-4">
        <Avatar photo={photo} name={displayName} size={AVATAR_SIZE} />
        <View className="flex-1 gap-1">
          <Text role="heading" variant={isLongName ? 'heading' : 'headline'}>
            {displayName}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name="home-outline" size={16} color="textMuted" />
            <Text color="textMuted" className="flex-1">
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
