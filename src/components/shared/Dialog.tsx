import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Tone } from '@/theme/tones';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  /** `error` styles the confirm button as destructive. */
  tone?: Tone;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isLoading?: boolean;
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  onClose,
  title,
  message,
  tone = 'primary',
  icon = tone === 'error' ? 'warning-outline' : 'help-circle-outline',
  confirmLabel,
  onConfirm,
  cancelLabel,
  isLoading = false,
  children,
}: DialogProps) {
  const { t } = useTranslation('common');
  if (!isOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => !isLoading && onClose()}
    >
      <View className="absolute inset-0 bg-scrim/50" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center px-5 py-12"
        >
          <View className="w-full max-w-[360px] gap-4 rounded-sheet bg-surface p-6">
            <View className="items-center gap-2">
              <IconTile icon={icon} tone={tone} />
              <Text role="heading" variant="title" className="mt-2 self-stretch text-center">
                {title}
              </Text>
              {message ? (
                <Text color="textSecondary" className="self-stretch text-center">
                  {message}
                </Text>
              ) : null}
            </View>
            {children}
            <View className="mt-1 gap-2">
              <Button
                label={confirmLabel}
                variant={tone === 'error' ? 'destructive' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('actions.cancel')}
                variant="neutral"
                disabled={isLoading}
                onPress={onClose}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
