import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import { type LegalPage, openLegalPage } from '@/lib/legalPages';

const PAGES: LegalPage[] = ['privacy', 'terms', 'deletion'];

export function LegalLinks() {
  const { t } = useTranslation('auth');

  return (
    <View className="flex-row flex-wrap justify-center">
      {PAGES.map((page) => (
        <Pressable
          key={page}
          role="link"
          onPress={() => openLegalPage(page)}
          className="min-h-11 justify-center px-2.5 active:opacity-70"
        >
          <Text variant="caption" color="textMuted" className="underline">
            {t(`legal.${page}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
