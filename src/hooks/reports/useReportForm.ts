import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ReportRequest } from '@/lib/api/generated';
import { reportVenueMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showFormErrors } from '@/lib/api/showErrors';
import { showSuccessToast } from '@/lib/toast';

export interface ReportFormValues {
  reason: ReportRequest['reason'] | null;
  details: string;
}

export function useReportForm(venueId: string, onSent: () => void) {
  const { t } = useTranslation('reports');
  const form = useForm<ReportFormValues>({ defaultValues: { reason: null, details: '' } });
  const mutation = useMutation({
    ...reportVenueMutation(),
    onSuccess: () => {
      onSent();
      form.reset();
      showSuccessToast(t('form.sent'));
    },
    onError: (error) => showFormErrors(error, form),
  });

  const sendReport = form.handleSubmit(({ reason, details }) => {
    if (reason) mutation.mutate({ path: { venueId }, body: { reason, details } });
    else form.setError('reason', { message: t('form.reasonMissing') });
  });

  return { control: form.control, isSending: mutation.isPending, sendReport };
}
