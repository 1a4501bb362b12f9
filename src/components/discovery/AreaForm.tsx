import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationAutocomplete } from '@/components/geocoding/LocationAutocomplete';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useChooseDeviceArea } from '@/hooks/discovery/useChooseDeviceArea';
import type { Location } from '@/lib/api/generated';
import { openAppSettings } from '@/lib/openUrl';
import { createNamedArea } from '@/lib/venueSearch';
import { useDiscoverStore } from '@/stores/discover';

const MAX_SUGGESTION_COUNT = 10;

export function AreaForm({ onAreaChosen }: { onAreaChosen?: () => void }) {
  const { t } = useTranslation(['discovery', 'common']);
  const [text, setText] = useState('');
  const chooseArea = useDiscoverStore((state) => state.chooseArea);
  const { outcome, isLocating, chooseDeviceArea } = useChooseDeviceArea(onAreaChosen);

  const chooseLocation = (location: Location) => {
    chooseArea(createNamedArea(location));
    onAreaChosen?.();
  };

  return (
    <View className="gap-4">
      <LocationAutocomplete
        label={t('area.fieldLabel')}
        value={text}
        onChangeText={setText}
        onSelect={chooseLocation}
        maxSuggestionCount={MAX_SUGGESTION_COUNT}
      />
      <Button
        variant="tinted"
        icon="navigate"
        label={t('area.useDevice')}
        isLoading={isLocating}
        onPress={chooseDeviceArea}
      />
      {outcome === 'permissionRefused' && (
        <Notice message={t('area.permissionRefused')}>
          <Button
            variant="accent"
            size="small"
            icon="settings-outline"
            label={t('common:actions.openSettings')}
            onPress={() => void openAppSettings()}
            className="-ml-3.5 self-start"
          />
        </Notice>
      )}
      {outcome === 'positionUnavailable' && <Notice message={t('area.positionUnavailable')} />}
    </View>
  );
}
