import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorStatus } from '@/lib/api/errors';
import type { DecisionRequest, SubmittedApplication } from '@/lib/api/generated';
import { decideApplicationMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showFormErrors } from '@/lib/api/showErrors';
import { showSuccessToast } from '@/lib/toast';
import {
  collectScores,
  LOW_RATING_THRESHOLD,
  omitUnscored,
  summarizeScores,
  type Scores,
} from '@/lib/verificationScores';

export type Decision = DecisionRequest['decision'];

export interface DecisionFormValues {
  scores: Scores;
  comment: string;
}

export function useDecisionForm(application: SubmittedApplication, onDecided: () => void) {
  const { t } = useTranslation('verification');
  const queryClient = useQueryClient();
  const [decisionToConfirm, setDecisionToConfirm] = useState<Decision | null>(null);
  const form = useForm<DecisionFormValues>({
    defaultValues: { scores: collectScores(application.categories), comment: '' },
  });

  const mutation = useMutation({
    ...decideApplicationMutation(),
    onSuccess: ({ venue }, { body }) => {
      showSuccessToast(t(`review.decided.${body.decision}`, { name: venue.name }));
      onDecided();
      // The badge appears in most lists, so all of them are outdated.
      void queryClient.invalidateQueries();
    },
    onError: (error) => {
      showFormErrors(error, form);
      if (getErrorStatus(error) === 409) void queryClient.invalidateQueries();
    },
    onSettled: () => setDecisionToConfirm(null),
  });

  function sendDecision(decision: Decision) {
    const { scores, comment } = form.getValues();
    mutation.mutate({
      path: { applicationId: application.id },
      body: { decision, scores: omitUnscored(scores), comment },
    });
  }

  function requestApproval({ scores }: DecisionFormValues) {
    const { mean, isComplete } = summarizeScores(scores);
    if (isComplete && mean !== null && mean < LOW_RATING_THRESHOLD)
      setDecisionToConfirm('approved');
    else sendDecision('approved');
  }

  function requestRejection({ comment }: DecisionFormValues) {
    if (comment.trim()) setDecisionToConfirm('rejected');
    else form.setError('comment', { message: t('review.commentMissing') }, { shouldFocus: true });
  }

  return {
    control: form.control,
    hasChanges: form.formState.isDirty,
    decisionToConfirm,
    decisionInFlight: mutation.isPending ? mutation.variables.body.decision : null,
    requestApproval: form.handleSubmit(requestApproval),
    requestRejection: form.handleSubmit(requestRejection),
    sendDecision,
    cancelConfirmation: () => setDecisionToConfirm(null),
  };
}
