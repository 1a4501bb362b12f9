import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { FormScreen } from '@/components/shared/FormScreen';
import { Header } from '@/components/shared/Header';
import { InfoCard } from '@/components/shared/InfoCard';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { Sheet } from '@/components/shared/Sheet';
import { useCameraPermission } from '@/hooks/loyalty/useCameraPermission';
import { useDistinctScans } from '@/hooks/loyalty/useDistinctScans';
import { useIsOnline } from '@/hooks/shared/useIsOnline';
import { useServices } from '@/services/ServicesContext';

import { CameraOverlay } from './CameraOverlay';
import { CodeEntryForm, type CodeEntryProps } from './CodeEntryForm';

interface CodeScannerProps {
  title: string;
  hint: string;
  offlineHint: string;
  entry: CodeEntryProps;
  onScan: (text: string) => void;
}

/** A full-screen QR scanner with typed entry, which is the main content when there is no camera. */
export function CodeScanner({ title, hint, offlineHint, entry, onScan }: CodeScannerProps) {
  const { t } = useTranslation('loyalty');
  const { QrScannerView } = useServices().camera;
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const handleScan = useDistinctScans(onScan, entry.isSubmitting || isEntryOpen);

  if (hasCameraFailed || (permission !== null && permission !== 'granted')) {
    const reason = hasCameraFailed ? 'failed' : permission === 'blocked' ? 'blocked' : 'denied';
    return (
      <FormScreen header={<Header title={title} />}>
        <SectionHeader title={t('codeEntry.title')} />
        <CodeEntryForm {...entry} />
        <InfoCard
          icon="camera-outline"
          tone="neutral"
          title={t(`camera.${reason}.title`)}
          subtitle={t('camera.message')}
        >
          <Button
            variant="tinted"
            size="small"
            label={t(`camera.${reason}.action`)}
            onPress={hasCameraFailed ? () => setHasCameraFailed(false) : requestPermission}
          />
        </InfoCard>
      </FormScreen>
    );
  }

  return (
    <View className="flex-1 bg-black">
      {isFocused && <StatusBar style="light" />}
      {isFocused && permission === 'granted' && (
        <QrScannerView onScan={handleScan} onError={() => setHasCameraFailed(true)} />
      )}
      <CameraOverlay
        title={title}
        hint={isOnline ? hint : offlineHint}
        isSubmitting={entry.isSubmitting}
        onEnterCode={() => setIsEntryOpen(true)}
      />
      <Sheet
        isOpen={isEntryOpen && isFocused}
        onClose={() => setIsEntryOpen(false)}
        title={t('codeEntry.title')}
      >
        <CodeEntryForm {...entry} />
      </Sheet>
    </View>
  );
}
