import { useTranslation } from 'react-i18next';

import { Text } from '@/components/shared/Text';
import { formatCode } from '@/lib/loyalty/codes';
import type { ColorName } from '@/theme/colors';

/** A code to type, which a screen reader spells out. */
export function CodeText({ code, color }: { code: string; color: ColorName }) {
  const { t } = useTranslation('loyalty');
  return (
    <Text
      selectable
      role="heading"
      aria-label={t('codeLabel', { characters: [...code].join(' ') })}
      variant="code"
      color={color}
    >
      {formatCode(code)}
    </Text>
  );
}
