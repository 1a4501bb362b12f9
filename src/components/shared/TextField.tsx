import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useSheetKeyboardTarget } from '@/hooks/shared/useSheetKeyboardTarget';
import { inputTypography } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

import { Field } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  maxCharacters?: number;
  prefix?: string;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  maxCharacters,
  prefix,
  trailing,
  className,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const setSheetKeyboardTarget = useSheetKeyboardTarget();
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', multiline = false, editable = true } = inputProps;
  const focusClassName = isFocused ? 'border-primary' : 'border-border-strong';
  // Spreading counts Unicode code points, as the server does.
  const counter = maxCharacters ? { count: [...value].length, maxCount: maxCharacters } : undefined;

  return (
    <Field label={label} error={error} hint={hint} counter={counter} className={className}>
      <View
        className={clsx(
          'flex-row items-center rounded-control border',
          isFocused ? 'bg-surface' : 'bg-surface-muted',
          error ? 'border-error' : focusClassName,
          !editable && 'opacity-60',
        )}
      >
        {prefix ? (
          <Text variant="bodyLarge" color="textMuted" className="pl-4">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            setSheetKeyboardTarget(event);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 py-3 pr-4 outline-none',
            prefix ? 'pl-1.5' : 'pl-4',
            multiline ? 'min-h-[108px]' : 'min-h-[50px]',
          )}
          style={[inputTypography, { color: colors.text }, inputStyle]}
          {...inputProps}
        />
        {trailing ? <View className="pr-1">{trailing}</View> : null}
      </View>
    </Field>
  );
}
