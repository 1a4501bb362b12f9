import type { ColorName } from './colors';

/** primary: verified or active; accent: pending or reward; error: failed; neutral: inactive. */
export type Tone = 'primary' | 'accent' | 'error' | 'neutral';

interface ToneStyle {
  containerClassName: string;
  onContainerColor: ColorName;
  solidClassName: string;
  color: ColorName;
}

export const toneStyles: Record<Tone, ToneStyle> = {
  primary: {
    containerClassName: 'bg-primary-container',
    onContainerColor: 'onPrimaryContainer',
    solidClassName: 'bg-primary',
    color: 'primary',
  },
  accent: {
    containerClassName: 'bg-accent-container',
    onContainerColor: 'onAccentContainer',
    solidClassName: 'bg-accent',
    color: 'accent',
  },
  error: {
    containerClassName: 'bg-error-container',
    onContainerColor: 'onErrorContainer',
    solidClassName: 'bg-error',
    color: 'error',
  },
  neutral: {
    containerClassName: 'bg-surface-muted',
    onContainerColor: 'textSecondary',
    solidClassName: 'bg-border-strong',
    color: 'text',
  },
};
