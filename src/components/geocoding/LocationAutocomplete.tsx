import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { MAX_QUERY_LENGTH } from '@/components/shared/SearchField';
import { TextField, type TextFieldProps } from '@/components/shared/TextField';
import { useLocationSuggestions } from '@/hooks/geocoding/useLocationSuggestions';
import { useIsOnline } from '@/hooks/shared/useIsOnline';
import { getErrorMessage } from '@/lib/api/errors';
import type { Location, LocationKind } from '@/lib/api/generated';
import { findExactLocation } from '@/lib/locationMatching';
import { useThemeColors } from '@/theme/useThemeColors';

interface LocationAutocompleteProps extends TextFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Called for a tapped suggestion, or on submit when the text names exactly one location. */
  onSelect: (location: Location) => void;
  /** Restricts the suggestions. By default every kind is offered. */
  kinds?: readonly LocationKind[];
  maxSuggestionCount?: number;
}

export function LocationAutocomplete({
  onChangeText,
  onSelect,
  kinds,
  maxSuggestionCount = 5,
  error,
  className,
  ...textFieldProps
}: LocationAutocompleteProps) {
  const { t } = useTranslation('geocoding');
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const { value } = textFieldProps;
  const suggestions = useLocationSuggestions(value, isEditing);

  const hasAllowedKind = ({ kind }: Location) => kinds?.includes(kind) ?? true;
  const locations = suggestions.locations.filter(hasAllowedKind).slice(0, maxSuggestionCount);

  const selectLocation = (location: Location) => {
    setIsEditing(false);
    Keyboard.dismiss();
    onChangeText(location.label);
    onSelect(location);
  };

  const selectExactMatch = async () => {
    if (!isOnline) return;
    const location = findExactLocation(await suggestions.fetchLocations(), value);
    if (location && hasAllowedKind(location)) selectLocation(location);
  };

  const getSearchError = () => {
    if (isEditing && !isOnline) return t('offline');
    if (suggestions.error) return getErrorMessage(suggestions.error);
    return suggestions.isNotFound ? t('notFound') : undefined;
  };

  return (
    <View className={className}>
      <TextField
        placeholder={t('placeholder')}
        autoCorrect={false}
        autoCapitalize={kinds && !kinds.includes('town') ? 'characters' : 'words'}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        {...textFieldProps}
        error={error ?? getSearchError()}
        onChangeText={(text) => {
          setIsEditing(true);
          onChangeText(text);
        }}
        onSubmitEditing={() => void selectExactMatch()}
        trailing={
          suggestions.isLoading && (
            <ActivityIndicator
              aria-label={t('searching')}
              color={colors.primary}
              className="px-3"
            />
          )
        }
      />
      {locations.length > 0 && (
        <ListGroup className="mt-2">
          {locations.map((location) => {
            const subtitle = location.county ?? t(`kinds.${location.kind}`);
            return (
              <ListRow
                key={`${location.label},${location.lat},${location.lng}`}
                aria-label={`${location.label}, ${subtitle}`}
                icon={location.kind === 'town' ? 'business-outline' : 'location-outline'}
                title={location.label}
                subtitle={subtitle}
                onPress={() => selectLocation(location)}
              />
            );
          })}
        </ListGroup>
      )}
    </View>
  );
}
