import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { MultiChoiceChips } from '@/components/shared/MultiChoiceChips';
import { Sheet } from '@/components/shared/Sheet';
import type { OpeningInterval } from '@/lib/api/generated';
import { formatRanges, listDayRanges, setDayRanges } from '@/lib/hoursEditing';
import { WEEKDAYS, type Weekday } from '@/lib/venueAttributes';

interface CopyHoursSheetProps {
  hours: OpeningInterval[];
  sourceDay: Weekday;
  onChange: (hours: OpeningInterval[]) => void;
  onClose: () => void;
}

export function CopyHoursSheet({ hours, sourceDay, onChange, onClose }: CopyHoursSheetProps) {
  const { t } = useTranslation(['venueManagement', 'common']);
  const ranges = listDayRanges(hours, sourceDay);
  const otherDays = WEEKDAYS.filter((day) => day !== sourceDay);
  // Every day is preselected only when that overwrites nothing.
  const isOnlyOpenDay = hours.length === ranges.length;
  const [targetDays, setTargetDays] = useState(isOnlyOpenDay ? otherDays : []);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('hours.copyTitle', { day: t(`common:weekdays.${sourceDay}`) })}
      description={formatRanges(ranges)}
    >
      <MultiChoiceChips
        label={t('hours.copyDays')}
        options={otherDays.map((value) => ({ value, label: t(`common:weekdays.${value}`) }))}
        value={targetDays}
        onChange={setTargetDays}
      />
      <Button
        label={t('hours.copyConfirm')}
        disabled={targetDays.length === 0}
        onPress={() => {
          onChange(setDayRanges(hours, targetDays, ranges));
          onClose();
        }}
      />
    </Sheet>
  );
}
