import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import {
  createNextRange,
  formatRanges,
  MAX_INTERVALS_PER_DAY,
  type TimeRange,
} from '@/lib/hoursEditing';
import type { Weekday } from '@/lib/venueAttributes';

import { TimeRangeRow } from './TimeRangeRow';

interface DayHoursRowProps {
  day: Weekday;
  ranges: TimeRange[];
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onChange: (ranges: TimeRange[]) => void;
  onCopy: () => void;
}

export function DayHoursRow({
  day,
  ranges,
  isExpanded,
  onExpandedChange,
  onChange,
  onCopy,
}: DayHoursRowProps) {
  const { t } = useTranslation(['venueManagement', 'common']);
  const dayName = t(`common:weekdays.${day}`);
  const summary = ranges.length > 0 ? formatRanges(ranges) : t('hours.closed');

  const dayLabel = (
    <View className="flex-1">
      <Text variant="label">{dayName}</Text>
      <Text color="textMuted">{summary}</Text>
    </View>
  );
  const addButton = (
    <Button
      label={t('hours.add')}
      aria-label={t('hours.addFor', { day: dayName })}
      icon="add"
      variant={ranges.length > 0 ? 'neutral' : 'text'}
      size="small"
      className={ranges.length > 0 ? 'grow' : '-mr-3.5'}
      onPress={() => {
        onChange([...ranges, createNextRange(ranges)]);
        onExpandedChange(true);
      }}
    />
  );

  if (ranges.length === 0) {
    return (
      <View className="flex-row items-center gap-2 py-2.5">
        {dayLabel}
        {addButton}
      </View>
    );
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={t('hours.editFor', { day: dayName, hours: summary })}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
        className="min-h-16 flex-row items-center gap-2 py-2.5 active:opacity-70"
      >
        {dayLabel}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Pressable>
      {isExpanded && (
        <View className="gap-2 pb-4">
          {ranges.map((range, index) => (
            <TimeRangeRow
              key={index}
              dayName={dayName}
              position={index + 1}
              range={range}
              onChange={(newRange) =>
                onChange(ranges.map((item) => (item === range ? newRange : item)))
              }
              onRemove={() => onChange(ranges.filter((item) => item !== range))}
            />
          ))}
          <View className="mt-1 flex-row flex-wrap gap-2">
            {ranges.length < MAX_INTERVALS_PER_DAY && addButton}
            <Button
              label={t('hours.copy')}
              variant="tinted"
              size="small"
              className="grow"
              onPress={onCopy}
            />
          </View>
        </View>
      )}
    </View>
  );
}
