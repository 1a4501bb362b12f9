import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '@/components/shared/Field';
import { ListGroup } from '@/components/shared/ListGroup';
import { listDayRanges, setDayRanges } from '@/lib/hoursEditing';
import { WEEKDAYS, type Weekday } from '@/lib/venueAttributes';

import { CopyHoursSheet } from './CopyHoursSheet';
import { DayHoursRow } from './DayHoursRow';
import type { SectionProps } from './sectionProps';

export function HoursSection({ control }: SectionProps) {
  const { field, fieldState } = useController({ control, name: 'hours' });
  const [expandedDay, setExpandedDay] = useState<Weekday | null>(null);
  const [sourceDay, setSourceDay] = useState<Weekday | null>(null);
  const hours = field.value;

  return (
    <Field error={fieldState.error?.message}>
      <ListGroup>
        {WEEKDAYS.map((day) => (
          <DayHoursRow
            key={day}
            day={day}
            ranges={listDayRanges(hours, day)}
            isExpanded={day === expandedDay}
            onExpandedChange={(isExpanded) => setExpandedDay(isExpanded ? day : null)}
            onChange={(ranges) => field.onChange(setDayRanges(hours, [day], ranges))}
            onCopy={() => setSourceDay(day)}
          />
        ))}
      </ListGroup>
      {sourceDay !== null && (
        <CopyHoursSheet
          hours={hours}
          sourceDay={sourceDay}
          onChange={(copiedHours) => {
            field.onChange(copiedHours);
            setExpandedDay(null);
          }}
          onClose={() => setSourceDay(null)}
        />
      )}
    </Field>
  );
}
