import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/shared/Card';
import { Header } from '@/components/shared/Header';
import { InfoCard } from '@/components/shared/InfoCard';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { LogoMark } from '@/components/shared/LogoMark';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { Text } from '@/components/shared/Text';
import { openLegalPage } from '@/lib/legalPages';

const LEGAL_LINKS = [
  { page: 'privacy', icon: 'lock-closed-outline' },
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'deletion', icon: 'person-remove-outline' },
] as const;
const ATTRIBUTIONS = [
  'ordnanceSurvey',
  'royalMail',
  'statistics',
  'towns',
  'fonts',
  'icons',
] as const;

export function AboutScreen() {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const version = Constants.expoConfig?.version;

  return (
    <ScrollScreen header={<Header title={t('about.title')} />}>
      <Card padding="large" className="items-center gap-3">
        <View className="rounded-card bg-brand p-3">
          <LogoMark size={48} color="white" />
        </View>
        <View className="items-center">
          <Text variant="headline">{t('common:appName')}</Text>
          {version ? <Text color="textMuted">{t('about.version', { version })}</Text> : null}
        </View>
        <Text color="textSecondary" className="text-center">
          {t('about.description')}
        </Text>
      </Card>
      <ListGroup>
        {LEGAL_LINKS.map(({ page, icon }) => (
          <ListRow
            key={page}
            role="link"
            icon={icon}
            title={t(`auth:legal.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </ListGroup>
      <InfoCard icon="map-outline" title={t('about.attributionsTitle')}>
        <View className="gap-2">
          {ATTRIBUTIONS.map((name) => (
            <Text key={name} color="textSecondary">
              {t(`about.attributions.${name}`)}
            </Text>
          ))}
        </View>
      </InfoCard>
    </ScrollScreen>
  );
}
