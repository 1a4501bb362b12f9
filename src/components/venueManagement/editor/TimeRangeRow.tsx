import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { formatRanges, type TimeRange } from '@/lib/hoursEditing';
import { useServices } from '@/services/ServicesContext';

interface TimeRangeRowProps {
  dayName: string;
  /** One-based, among the ranges of the day. */
  position: number;
  range: TimeRange;
  onChange: (range: TimeRange) => void;
  onRemove: () => void;
}

export function TimeRangeRow({
  dayName: day,
  position,
  range,
  onChange,
  onRemove,
}: TimeRangeRowProps) {
  const { t } = useTranslation('venueManagement');
  const { TimePicker } = useServices();

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
          <TimePicker
            label={t('hours.opens', { day, position })}
            value={range.open}
            onChange={(open) => onChange({ ...range, open })}
          />
          <Text color="textMuted">{t('hours.to')}</Text>
          <TimePicker
            label={t('hours.closes', { day, position })}
            value={range.close}
            onChange={(close) => onChange({ ...range, close })}
          />
        </View>
        <View className="-mr-3">
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="textMuted"
            label={t('hours.remove', { day, hours: formatRanges([range]) })}
            onPress={onRemove}
          />
        </View>
      </View>
      {range.close <= range.open && (
        <Text variant="caption" color="accent">
          {t(range.close === range.open ? 'hours.allDay' : 'hours.nextDay')}
        </Text>
      )}
    </View>
  );
}
