import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FormTextField } from '@/components/shared/FormTextField';
import { Sheet } from '@/components/shared/Sheet';
import { useReportForm } from '@/hooks/reports/useReportForm';
import type { ReportRequest } from '@/lib/api/generated';

const MAX_DETAILS_LENGTH = 1000;
const REASONS = [
  'misleading_claims',
  'closed',
  'wrong_details',
  'inappropriate',
  'other',
] as const satisfies ReportRequest['reason'][];

/** The form outlives its sheet, so closing the sheet loses no text. */
export function ReportVenueButton({ venueId }: { venueId: string }) {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  const { control, isSending, sendReport } = useReportForm(venueId, () => setIsOpen(false));

  return (
    <>
      <Button
        label={t('reportVenue')}
        icon="flag-outline"
        variant="text"
        size="small"
        className="self-center"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('reportVenue')}
        description={t('form.description')}
        footer={
          <Button label={t('form.send')} isLoading={isSending} onPress={() => void sendReport()} />
        }
      >
        <Controller
          control={control}
          name="reason"
          render={({ field, fieldState }) => (
            <ChoiceChips
              label={t('form.reasonLabel')}
              options={REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormTextField
          control={control}
          name="details"
          label={t('form.detailsLabel')}
          placeholder={t('form.detailsPlaceholder')}
          maxCharacters={MAX_DETAILS_LENGTH}
          multiline
        />
      </Sheet>
    </>
  );
}
