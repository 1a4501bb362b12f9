import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InfoCard } from '@/components/shared/InfoCard';
import { Text } from '@/components/shared/Text';
import { useCurrentMinute } from '@/hooks/shared/useCurrentMinute';
import type { OpeningInterval } from '@/lib/api/generated';
import { formatIsoDate } from '@/lib/formatters';
import { WEEKDAYS } from '@/lib/venueAttributes';

/** Returns the weekday in London, where day 0 is Monday. */
function getLondonWeekday(timestamp: number): number {
  return (new Date(formatIsoDate(timestamp)).getUTCDay() + 6) % 7;
}

export function VenueHoursCard({ hours }: { hours: OpeningInterval[] }) {
  const { t } = useTranslation(['discovery', 'common']);
  const today = getLondonWeekday(useCurrentMinute());
  if (hours.length === 0) return null;

  const describeInterval = ({ open, close }: OpeningInterval) =>
    open === '00:00' && close === '00:00'
      ? t('common:openingStatus.alwaysOpen')
      : `${open}–${close}`;

  const describeDay = (weekday: number) =>
    hours
      .filter(({ day }) => day === weekday)
      .map(describeInterval)
      .sort()
      .join('\n') || t('common:openingStatus.closed');

  return (
    <InfoCard icon="time-outline" title={t('detail.hoursTitle')}>
      <View className="-mx-2">
        {WEEKDAYS.map((weekday) => {
          const isToday = weekday === today;
          const dayName = t(`common:weekdays.${weekday}`);
          const textProps = isToday
            ? ({ variant: 'label', color: 'text' } as const)
            : ({ color: 'textSecondary' } as const);
          return (
            <View
              key={weekday}
              accessible
              className={clsx(
                'flex-row justify-between gap-3 rounded-chip px-2 py-1.5',
                isToday ? 'bg-surface-muted' : 'bg-surface',
              )}
            >
              <Text {...textProps} className="shrink">
                {isToday ? t('detail.today', { day: dayName }) : dayName}
              </Text>
              <Text {...textProps} className="text-right" style={{ fontVariant: ['tabular-nums'] }}>
                {describeDay(weekday)}
              </Text>
            </View>
          );
        })}
      </View>
    </InfoCard>
  );
}
