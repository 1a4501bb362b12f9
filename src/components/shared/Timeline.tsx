import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const MARKERS = {
  done: { className: 'bg-primary', icon: 'checkmark', color: 'onPrimary' },
  current: { className: 'bg-accent', icon: 'ellipsis-horizontal', color: 'onAccent' },
  failed: { className: 'bg-error', icon: 'close', color: 'onError' },
  upcoming: { className: 'bg-surface-muted', icon: 'ellipse-outline', color: 'borderStrong' },
} as const;

export interface TimelineStep {
  title: string;
  description?: string;
  state: keyof typeof MARKERS;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  const { t } = useTranslation('common');
  return (
    <View role="list">
      {steps.map(({ title, description, state }, index) => {
        const marker = MARKERS[state];
        const isLast = index === steps.length - 1;
        return (
          <View
            key={title}
            accessible
            role="listitem"
            aria-label={[title, t(`timelineStates.${state}`), description]
              .filter(Boolean)
              .join(', ')}
            className="flex-row gap-3"
          >
            <View className="items-center">
              <View
                className={clsx(
                  'h-6 w-6 items-center justify-center rounded-full',
                  marker.className,
                )}
              >
                <Icon name={marker.icon} size={14} color={marker.color} />
              </View>
              {!isLast && (
                <View
                  className={clsx('w-0.5 flex-1', state === 'done' ? 'bg-primary' : 'bg-border')}
                />
              )}
            </View>
            <View className={clsx('flex-1 pt-0.5', !isLast && 'pb-5')}>
              <Text variant="label" color={state === 'upcoming' ? 'textMuted' : 'text'}>
                {title}
              </Text>
              {description ? (
                <Text variant="caption" color="textMuted">
                  {description}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
