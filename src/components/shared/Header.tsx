import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from './BackButton';
import { HeaderContainer } from './HeaderContainer';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** detail: back button and centred title; list: back button and left title; tab: no back button. */
  variant?: 'detail' | 'list' | 'tab';
  actions?: ReactNode;
  onBack?: () => void;
}

const TITLE_VARIANTS = { detail: 'heading', list: 'title', tab: 'headline' } as const;

export function Header({ title, subtitle, variant = 'detail', actions, onBack }: HeaderProps) {
  const isCentered = variant === 'detail';
  const alignmentClassName = clsx(isCentered && 'text-center');

  return (
    <HeaderContainer>
      <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
        {variant !== 'tab' && <BackButton onPress={onBack} />}
        <View className="flex-1">
          <Text
            role="heading"
            variant={TITLE_VARIANTS[variant]}
            numberOfLines={2}
            className={alignmentClassName}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              className={alignmentClassName}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className={clsx('flex-row items-center justify-end gap-2', isCentered && 'min-w-11')}>
          {actions}
        </View>
      </View>
    </HeaderContainer>
  );
}
