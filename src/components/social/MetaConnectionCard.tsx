import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import { InfoCard } from '@/components/shared/InfoCard';
import { useDisconnectMetaPage, useRequestMetaSync } from '@/hooks/social/useMetaConnection';
import type { MetaConnectionDetail } from '@/lib/api/generated';

import { MetaSyncResult } from './MetaSyncResult';
import { MetaSyncStatus } from './MetaSyncStatus';

interface MetaConnectionCardProps {
  venueId: string;
  connection: MetaConnectionDetail;
  isLoggingIn: boolean;
  onLogIn: () => void;
}

export function MetaConnectionCard({
  venueId,
  connection,
  isLoggingIn,
  onLogIn,
}: MetaConnectionCardProps) {
  const { t } = useTranslation('social');
  const sync = useRequestMetaSync(venueId);
  const disconnect = useDisconnectMetaPage(venueId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const { pageName, syncState, needsReconnect } = connection;

  return (
    <InfoCard icon="logo-facebook" overline={t('connection.overline')} title={pageName}>
      <View aria-live="polite" className="gap-3">
        <MetaSyncStatus connection={connection} />
        <MetaSyncResult connection={connection} />
      </View>
      <View className="gap-2">
        {!needsReconnect && (
          <Button
            label={t('connection.syncNow')}
            icon="sync-outline"
            variant="tinted"
            onPress={() => sync.mutate({ path: { venueId } })}
            isLoading={sync.isPending || syncState === 'pending'}
          />
        )}
        {syncState === 'failed' && (
          <Button
            label={t('connection.reconnect')}
            variant={needsReconnect ? 'primary' : 'neutral'}
            onPress={onLogIn}
            isLoading={isLoggingIn}
          />
        )}
        <Button
          label={t('connection.disconnect')}
          variant="text"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <Dialog
        isOpen={isConfirming}
        onClose={closeDialog}
        icon="unlink-outline"
        tone="error"
        title={t('disconnect.title')}
        message={t('disconnect.message', { pageName })}
        confirmLabel={t('connection.disconnect')}
        onConfirm={() => disconnect.mutate({ path: { venueId } }, { onError: closeDialog })}
        isLoading={disconnect.isPending}
      />
    </InfoCard>
  );
}
