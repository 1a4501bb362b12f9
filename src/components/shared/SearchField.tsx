import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { inputTypography } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The longest search query that the API accepts. */
export const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, className, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('common');
  const colors = useThemeColors();

  return (
    <View
      className={clsx('flex-row items-center rounded-control bg-surface-muted pl-3', className)}
    >
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 px-2 py-2 outline-none"
        style={[inputTypography, { color: colors.text }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
