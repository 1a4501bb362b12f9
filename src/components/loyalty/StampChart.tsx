import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/shared/Text';
import type { DailyStampCount } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/formatters';
import { typography } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

const CHART_HEIGHT = 160;
const SECTION_COUNT = 4;
const Y_AXIS_WIDTH = 32;
const BAR_WIDTH_RATIO = 0.68;

export function StampChart({ days }: { days: DailyStampCount[] }) {
  const { t } = useTranslation('loyalty');
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);

  const busiestDay = days.reduce((first, second) =>
    second.stampCount >= first.stampCount ? second : first,
  );
  const summary = t('statistics.busiestDay', {
    date: formatShortDate(busiestDay.date),
    count: busiestDay.stampCount,
  });
  const labelledDays = days.filter((_, index) =>
    [0, days.length / 2, days.length - 1].includes(index),
  );
  const plotWidth = width - Y_AXIS_WIDTH;
  const dayWidth = plotWidth / days.length;

  return (
    <View className="gap-1">
      <Text variant="label">{t('statistics.chartTitle')}</Text>
      <Text variant="caption" color="textMuted">
        {summary}
      </Text>
      <View
        aria-hidden
        className="pointer-events-none mt-1"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={days.map(({ stampCount }) => ({ value: stampCount }))}
            width={plotWidth}
            height={CHART_HEIGHT}
            barWidth={dayWidth * BAR_WIDTH_RATIO}
            spacing={dayWidth * (1 - BAR_WIDTH_RATIO)}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            frontColor={colors.primary}
            noOfSections={SECTION_COUNT}
            maxValue={Math.ceil(busiestDay.stampCount / SECTION_COUNT) * SECTION_COUNT}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisTextStyle={{ ...typography.caption, color: colors.textMuted }}
            disableScroll
            disablePress
          />
        )}
        <View className="flex-row justify-between" style={{ marginLeft: Y_AXIS_WIDTH }}>
          {labelledDays.map(({ date }) => (
            <Text key={date} variant="caption" color="textMuted">
              {formatShortDate(date)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
