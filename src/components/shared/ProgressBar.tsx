import { clsx } from 'clsx';
import { View } from 'react-native';

import { toneStyles, type Tone } from '@/theme/tones';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({ value, label, tone = 'primary', className }: ProgressBarProps) {
  const percentage = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={clsx('h-2 overflow-hidden rounded-full bg-border', className)}
    >
      <View
        className={clsx('h-full rounded-full', toneStyles[tone].solidClassName)}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
