import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface BackButtonProps {
  onPress?: () => void;
  variant?: 'neutral' | 'surface';
}

export function BackButton({ onPress, variant }: BackButtonProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('actions.back')}
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
