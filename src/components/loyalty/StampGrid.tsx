import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildStampRows } from '@/lib/loyalty/stampRows';
import type { StampCardPalette } from '@/theme/stampCard';

import { StampAnimation } from './StampAnimation';
import { EmptyStampMark, StampMark } from './StampMark';

const SIZES = {
  strip: { maxStampSize: 48, padding: 1.5 },
  medium: { maxStampSize: 56, padding: 3 },
  large: { maxStampSize: 72, padding: 4 },
};

export interface StampGridProps {
  stamps: number;
  stampsRequired: number;
  palette: StampCardPalette;
  /** A `strip` puts every stamp in one row. */
  size: keyof typeof SIZES;
  hasNewStamp?: boolean;
}

export function StampGrid({ stamps, stampsRequired, palette, size, hasNewStamp }: StampGridProps) {
  const { t } = useTranslation('loyalty');
  const { maxStampSize, padding } = SIZES[size];
  const rows = buildStampRows(stampsRequired, size === 'strip' ? stampsRequired : undefined);
  const columnCount = Math.ceil(stampsRequired / rows.length);

  function renderStamp(index: number) {
    const markProps = { index, palette, isGift: index === stampsRequired - 1 };
    if (index >= stamps) return <EmptyStampMark {...markProps} />;
    if (!hasNewStamp || index < stamps - 1) return <StampMark {...markProps} />;
    return (
      <StampAnimation>
        <StampMark {...markProps} />
      </StampAnimation>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('card.progressLabel', { stamps, stampsRequired })}
      className="gap-1"
    >
      {rows.map((indexes, rowIndex) => (
        <View key={rowIndex} aria-hidden className="flex-row justify-center">
          {indexes.map((index) => (
            <View
              key={index}
              className="items-center"
              style={{ width: `${100 / columnCount}%`, padding }}
            >
              <View
                className="aspect-square w-full"
                style={{ maxWidth: maxStampSize, maxHeight: maxStampSize }}
              >
                {renderStamp(index)}
              </View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
