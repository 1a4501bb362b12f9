import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/TextField';
import { hasCodeLength } from '@/lib/loyalty/codes';
import { fontFamilies } from '@/theme/typography';

export interface CodeEntryProps {
  label: string;
  hint: string;
  submitLabel: string;
  codeLength: number;
  isSubmitting: boolean;
  onSubmit: (code: string) => void;
}

// Focusing during the opening transition displaces the sheet.
const FOCUS_DELAY_MS = 400;
const INPUT_STYLE = { fontFamily: fontFamilies.bodyStrong, fontSize: 22, letterSpacing: 4 };

export function CodeEntryForm({
  label,
  hint,
  submitLabel,
  codeLength,
  isSubmitting,
  onSubmit,
}: CodeEntryProps) {
  const { t } = useTranslation('loyalty');
  const [code, setCode] = useState('');
  const [hasLengthError, setHasLengthError] = useState(false);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function changeCode(text: string): void {
    setCode(text);
    setHasLengthError(false);
  }

  function submitCode(): void {
    if (hasCodeLength(code, codeLength)) onSubmit(code);
    else setHasLengthError(true);
  }

  return (
    <View className="gap-4">
      <TextField
        label={label}
        hint={hint}
        error={hasLengthError ? t('codeEntry.wrongLength', { count: codeLength }) : undefined}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        ref={inputRef}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
        inputStyle={INPUT_STYLE}
      />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitCode} />
    </View>
  );
}
