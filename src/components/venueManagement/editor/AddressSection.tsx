import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationAutocomplete } from '@/components/geocoding/LocationAutocomplete';
import { FormTextField } from '@/components/shared/FormTextField';
import type { Location } from '@/lib/api/generated';

import type { SectionProps } from './sectionProps';

function appendTown(addressLine: string, town: string): string {
  const parts = addressLine
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const hasTown = parts.some((part) => part.toLowerCase() === town.toLowerCase());
  return (hasTown ? parts : [...parts, town]).join(', ');
}

export function AddressSection({ control }: SectionProps) {
  const { t } = useTranslation('venueManagement');
  const { field: addressLine } = useController({ control, name: 'addressLine' });
  const { field: postcode, fieldState } = useController({ control, name: 'postcode' });
  const [hint, setHint] = useState<string>(t('editor.postcodeHint'));

  // Only a full postcode gives a position, so a town or an outcode is a step towards one.
  const applyLocation = ({ kind, label }: Location) => {
    if (kind === 'town') {
      addressLine.onChange(appendTown(addressLine.value, label));
      postcode.onChange('');
      setHint(t('editor.townAdded', { town: label }));
    } else if (kind === 'outcode') {
      postcode.onChange(`${label} `);
      setHint(t('editor.outcodeChosen'));
    } else {
      setHint(t('editor.postcodeHint'));
    }
  };

  return (
    <>
      <FormTextField
        control={control}
        name="addressLine"
        label={t('editor.addressLine')}
        placeholder={t('editor.addressLinePlaceholder')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <LocationAutocomplete
        label={t('editor.postcode')}
        placeholder={t('editor.postcodePlaceholder')}
        hint={hint}
        error={fieldState.error?.message}
        value={postcode.value}
        onChangeText={postcode.onChange}
        onSelect={applyLocation}
      />
    </>
  );
}
