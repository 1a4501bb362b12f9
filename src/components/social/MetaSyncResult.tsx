import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/shared/Notice';
import { StatusPill } from '@/components/shared/StatusPill';
import { Text } from '@/components/shared/Text';
import type { MetaConnectionDetail } from '@/lib/api/generated';

interface MetaSyncResultProps {
  connection: MetaConnectionDetail;
}

export function MetaSyncResult({ connection }: MetaSyncResultProps) {
  const { t } = useTranslation('social');
  const { syncState, failureMessage, changedFields, skippedFields } = connection;

  if (failureMessage !== null) {
    return <Notice tone="error" title={t('connection.failedTitle')} message={failureMessage} />;
  }
  if (syncState === 'pending') return <Text color="textSecondary">{t('connection.pending')}</Text>;

  return (
    <>
      {changedFields.length > 0 ? (
        <View className="gap-2">
          <Text variant="label">{t('connection.changedTitle')}</Text>
          <View className="flex-row flex-wrap gap-2">
            {changedFields.map((field) => (
              <StatusPill key={field} label={t(`fields.${field}`)} icon="checkmark" />
            ))}
          </View>
        </View>
      ) : (
        <Text color="textSecondary">{t('connection.unchanged')}</Text>
      )}
      {skippedFields.map(({ field, reason }) => (
        <Notice
          key={field}
          title={t('connection.skippedTitle', { field: t(`fields.${field}`) })}
          message={t('connection.skippedMessage', { reason })}
        />
      ))}
    </>
  );
}
