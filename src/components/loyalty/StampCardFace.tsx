import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo, type PhotoSource } from '@/components/shared/Photo';
import { Text } from '@/components/shared/Text';

import { StampCardStub } from './StampCardStub';
import { StampGrid, type StampGridProps } from './StampGrid';

const PHOTO_CLASS_NAMES = { strip: 'h-28', medium: 'h-28', large: 'h-40' };

interface StampCardFaceProps extends StampGridProps {
  title: string;
  rewardText: string;
  photo?: PhotoSource | null;
  /** The content of the stub below the perforation. */
  children: ReactNode;
}

/** The printed card. Its notches have the page's colour, so it sits directly on the page. */
export function StampCardFace({
  title,
  rewardText,
  photo,
  children,
  ...gridProps
}: StampCardFaceProps) {
  const { stamps, stampsRequired, palette, size } = gridProps;

  return (
    <View className="overflow-hidden rounded-sheet" style={{ backgroundColor: palette.paper }}>
      {photo && (
        <View className={clsx('-mb-5', PHOTO_CLASS_NAMES[size])}>
          <Photo photo={photo} className="flex-1" />
          <LinearGradient
            colors={[
              `${palette.paper}00`,
              `${palette.paper}40`,
              `${palette.paper}E6`,
              palette.paper,
            ]}
            locations={[0.3, 0.55, 0.85, 0.98]}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View className={clsx('gap-3 px-4 pb-4', !photo && 'pt-4')}>
        <View className="flex-row items-end gap-3 px-1">
          <View className="flex-1 gap-0.5">
            <Text variant="label" numberOfLines={2} style={{ color: palette.ink }}>
              {title}
            </Text>
            <Text
              variant={size === 'large' && rewardText.length <= 40 ? 'headline' : 'title'}
              color="white"
            >
              {rewardText}
            </Text>
          </View>
          <View className="rounded-full bg-white/15 px-3 py-1">
            <Text variant="label" color="white">{`${stamps}/${stampsRequired}`}</Text>
          </View>
        </View>
        <StampGrid {...gridProps} />
      </View>
      <StampCardStub palette={palette}>{children}</StampCardStub>
    </View>
  );
}
