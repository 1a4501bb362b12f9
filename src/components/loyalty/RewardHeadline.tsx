import { clsx } from 'clsx';

import { Text } from '@/components/shared/Text';

const MAX_SHORT_TEXT_LENGTH = 40;

interface RewardHeadlineProps {
  text: string;
  isLarge?: boolean;
  isCentered?: boolean;
}

/** A long reward gets smaller type, because it is never truncated. */
export function RewardHeadline({ text, isLarge, isCentered }: RewardHeadlineProps) {
  const [shortVariant, longVariant] = isLarge
    ? (['headline', 'heading'] as const)
    : (['title', 'subheading'] as const);

  return (
    <Text
      role="heading"
      variant={text.length <= MAX_SHORT_TEXT_LENGTH ? shortVariant : longVariant}
      color="white"
      className={clsx('self-stretch', isCentered && 'text-center')}
    >
      {text}
    </Text>
  );
}
