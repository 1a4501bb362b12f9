import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useCurrentMinute } from '@/hooks/shared/useCurrentMinute';
import type { OpeningStatus } from '@/lib/api/generated';
import { WEEKDAYS } from '@/lib/venueAttributes';

import { Text } from './Text';

const STATE_STYLES = {
  open: { labelKey: 'open', color: 'primary' },
  always_open: { labelKey: 'alwaysOpen', color: 'primary' },
  closed: { labelKey: 'closed', color: 'accent' },
  not_listed: { labelKey: 'notListed', color: 'textMuted' },
} as const;

function describeNextChange(
  { state, changeTime: time, changeDay }: OpeningStatus,
  t: TFunction<'common'>,
): string | null {
  if (!time) return null;
  const verb = state === 'open' ? 'closes' : 'opens';
  const weekday = WEEKDAYS.find((day) => day === changeDay);
  return weekday === undefined
    ? t(`openingStatus.${verb}At`, { time })
    : t(`openingStatus.${verb}On`, { time, day: t(`weekdaysShort.${weekday}`) });
}

/** "Open · closes 15:00". Renders nothing once a cached status is out of date. */
export function OpeningStatusText({ status }: { status: OpeningStatus }) {
  const { t } = useTranslation('common');
  const now = useCurrentMinute();
  if (status.changesAt && Date.parse(status.changesAt) <= now) return null;

  const { labelKey, color } = STATE_STYLES[status.state];
  const nextChange = describeNextChange(status, t);
  return (
    <Text color="textMuted" className="shrink">
      <Text variant={status.state === 'not_listed' ? 'body' : 'label'} color={color}>
        {t(`openingStatus.${labelKey}`)}
      </Text>
      {nextChange && ` · ${nextChange}`}
    </Text>
  );
}
