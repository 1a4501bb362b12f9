import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  counter?: { count: number; maxCount: number };
  className?: string;
  children: ReactNode;
}

/** The label, hint, error and character counter around a form control. */
export function Field({ label, error, hint, counter, className, children }: FieldProps) {
  const message = error || hint;
  return (
    <View className={clsx('gap-1.5', className)}>
      {label || counter ? (
        <View className="flex-row items-end justify-between gap-3">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {counter && (
            <Text
              variant="caption"
              color={counter.count > counter.maxCount ? 'error' : 'textMuted'}
            >
              {`${counter.count}/${counter.maxCount}`}
            </Text>
          )}
        </View>
      ) : null}
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant={error ? 'captionStrong' : 'caption'}
          color={error ? 'error' : 'textMuted'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}
