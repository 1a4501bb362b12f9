import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/shared/ListRow';
import { useDownloadData } from '@/hooks/account/useDownloadData';
import { useThemeColors } from '@/theme/useThemeColors';

export function DownloadDataRow() {
  const { t } = useTranslation('account');
  const colors = useThemeColors();
  const { mutate: downloadData, isPending } = useDownloadData();

  return (
    <ListRow
      icon="download-outline"
      tone="neutral"
      title={t('download.title')}
      subtitle={t('download.hint')}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label={t('download.preparing')} color={colors.primary} />
        ) : undefined
      }
      onPress={isPending ? undefined : downloadData}
    />
  );
}
