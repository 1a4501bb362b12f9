import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { FormScreen } from '@/components/shared/FormScreen';
import { FormTextField } from '@/components/shared/FormTextField';
import { Header } from '@/components/shared/Header';
import { IconTile } from '@/components/shared/IconTile';
import { Text } from '@/components/shared/Text';
import { VenueSignInGate } from '@/components/venueManagement/VenueSignInGate';
import { useJoinVenueForm } from '@/hooks/venueManagement/useJoinVenueForm';
import type { RootScreenProps } from '@/lib/routeParams';

export function JoinVenueScreen({ navigation }: RootScreenProps<'JoinVenue'>) {
  const { t } = useTranslation('venueManagement');
  const { control, isJoining, submitCode } = useJoinVenueForm((venue) =>
    navigation.replace('VenueDashboard', { venueId: venue.id }),
  );

  return (
    <VenueSignInGate title={t('join.title')}>
      <FormScreen
        header={<Header title={t('join.title')} />}
        actions={
          <Button
            label={t('join.confirm')}
            className="flex-1"
            isLoading={isJoining}
            onPress={submitCode}
          />
        }
      >
        <View className="items-center gap-2 pt-2">
          <IconTile icon="key-outline" size="large" />
          <Text role="heading" variant="title" className="mt-2 text-center">
            {t('join.heading')}
          </Text>
          <Text color="textMuted" className="text-center">
            {t('join.description')}
          </Text>
        </View>
        <FormTextField
          control={control}
          name="code"
          label={t('join.code')}
          placeholder="ABCDE-12345"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="join"
          onSubmitEditing={isJoining ? undefined : submitCode}
        />
      </FormScreen>
    </VenueSignInGate>
  );
}
