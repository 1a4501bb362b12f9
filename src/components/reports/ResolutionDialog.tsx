import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/shared/Dialog';
import { FormTextField } from '@/components/shared/FormTextField';
import { useResolveReport } from '@/hooks/reports/useModerationActions';
import { getErrorMessage, getRefusal } from '@/lib/api/errors';
import type { OpenReport, ReportAction } from '@/lib/api/generated';
import { showSuccessToast } from '@/lib/toast';

const MAX_REASON_LENGTH = 1000;

export interface Resolution {
  report: OpenReport;
  action: ReportAction;
}

export function ResolutionDialog({
  report,
  action,
  onClose,
}: Resolution & { onClose: () => void }) {
  const { t } = useTranslation('reports');
  const form = useForm({ defaultValues: { reason: '' } });
  const mutation = useResolveReport();

  const resolveReport = form.handleSubmit(({ reason }) =>
    mutation.mutate(
      { path: { reportId: report.id }, body: { action, reason } },
      {
        onSuccess: () => {
          onClose();
          showSuccessToast(t(`actions.${action}.done`));
        },
        // A toast would be hidden behind the dialog, so every failure appears under the field.
        onError: (error) =>
          form.setError('reason', {
            message: getRefusal(error)?.fieldErrors?.reason ?? getErrorMessage(error),
          }),
      },
    ),
  );

  return (
    <Dialog
      isOpen
      tone={action === 'dismiss' ? 'primary' : 'error'}
      title={t(`actions.${action}.title`)}
      message={t(`actions.${action}.message`, { name: report.venue.name })}
      confirmLabel={t(`actions.${action}.confirm`)}
      isLoading={mutation.isPending}
      onConfirm={() => void resolveReport()}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reasonLabel')}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
    </Dialog>
  );
}
