import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo, type PhotoSource } from '@/components/shared/Photo';
import { Text } from '@/components/shared/Text';

import { RewardHeadline } from './RewardHeadline';
import { StampGrid, type StampGridProps } from './StampGrid';
import { Ticket } from './Ticket';

const PHOTO_CLASS_NAMES = { strip: 'h-36', medium: 'h-36', large: 'h-44' };
const FADE_LOCATIONS = [0.4, 0.55, 0.7, 0.84, 0.98] as const;

interface StampCardFaceProps extends StampGridProps {
  title: string;
  rewardText: string;
  photo?: PhotoSource | null;
  /** The content of the stub. */
  children: ReactNode;
}

export function StampCardFace({
  title,
  rewardText,
  photo,
  children,
  ...gridProps
}: StampCardFaceProps) {
  const { stamps, stampsRequired, palette, size } = gridProps;
  const { paper } = palette;

  return (
    <Ticket palette={palette} stub={children}>
      {photo && (
        <View className={clsx('-mb-6', PHOTO_CLASS_NAMES[size])}>
          <Photo photo={photo} className="flex-1" />
          <LinearGradient
            colors={[`${paper}00`, `${paper}26`, `${paper}80`, `${paper}E6`, paper]}
            locations={FADE_LOCATIONS}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View className={clsx('gap-3 px-4 pb-4', !photo && 'pt-4')}>
        <View className="gap-1 px-1">
          <View className="flex-row items-center gap-3">
            <Text
              variant="label"
              numberOfLines={2}
              className="flex-1"
              style={{ color: palette.ink }}
            >
              {title}
            </Text>
            <View className="rounded-full bg-white/15 px-2.5 py-0.5">
              <Text variant="label" color="white">{`${stamps}/${stampsRequired}`}</Text>
            </View>
          </View>
          <RewardHeadline text={rewardText} isLarge={size === 'large'} />
        </View>
        <StampGrid {...gridProps} />
      </View>
    </Ticket>
  );
}
