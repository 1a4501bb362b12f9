import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Dialog } from '@/components/shared/Dialog';
import {
  DiscardChangesGuard,
  type DiscardChangesGuardHandle,
} from '@/components/shared/DiscardChangesGuard';
import { FormScreen } from '@/components/shared/FormScreen';
import { FormTextField } from '@/components/shared/FormTextField';
import { useDecisionForm } from '@/hooks/verification/useDecisionForm';
import type { ApplicationReview } from '@/lib/api/generated';
import { formatRating } from '@/lib/formatters';
import { LOW_RATING_THRESHOLD, summarizeScores } from '@/lib/verificationScores';

import { ApplicantSummary } from './ApplicantSummary';
import { EvidenceCard } from './EvidenceCard';
import { RubricDisclosure } from './RubricDisclosure';
import { RunningMean } from './RunningMean';
import { ScoreSelector } from './ScoreSelector';
import { StatedFeatures } from './StatedFeatures';

const MAX_COMMENT_LENGTH = 2000;

interface DecisionFormProps {
  header: ReactNode;
  review: ApplicationReview;
}

export function DecisionForm({ header, review }: DecisionFormProps) {
  const { t } = useTranslation('verification');
  const navigation = useNavigation();
  const guardRef = useRef<DiscardChangesGuardHandle>(null);
  const form = useDecisionForm(review.application, () => {
    guardRef.current?.allowLeaving();
    navigation.goBack();
  });
  const { control, decisionInFlight, decisionToConfirm } = form;
  const { mean, scoredCount } = summarizeScores(useWatch({ control, name: 'scores' }));
  const confirmation = decisionToConfirm === 'approved' ? 'confirmLowRating' : 'confirmRejection';

  const actions = (
    <>
      <RunningMean mean={mean} scoredCount={scoredCount} />
      <Button
        label={t('review.reject')}
        variant="destructive"
        className="flex-1"
        disabled={decisionInFlight !== null}
        onPress={() => void form.requestRejection()}
      />
      <Button
        label={t('review.approve')}
        className="flex-1"
        isLoading={decisionInFlight === 'approved'}
        onPress={() => void form.requestApproval()}
      />
    </>
  );

  return (
    <FormScreen header={header} actions={actions}>
      <View className="gap-3">
        <ApplicantSummary review={review} />
        {review.application.categories.map((evidence) => (
          <EvidenceCard key={evidence.key} evidence={evidence}>
            <StatedFeatures category={evidence.key} features={review.venue.features} />
            <ScoreSelector control={control} category={evidence.key} />
            <RubricDisclosure />
          </EvidenceCard>
        ))}
        <Card>
          <FormTextField
            control={control}
            name="comment"
            label={t('review.commentLabel')}
            hint={t('review.commentHint')}
            maxCharacters={MAX_COMMENT_LENGTH}
            multiline
          />
        </Card>
      </View>
      {decisionToConfirm && (
        <Dialog
          isOpen
          tone={decisionToConfirm === 'approved' ? 'accent' : 'error'}
          title={t(`review.${confirmation}.title`, { rating: formatRating(mean ?? 0) })}
          message={t(`review.${confirmation}.message`, { threshold: LOW_RATING_THRESHOLD })}
          confirmLabel={t(`review.${confirmation}.confirm`)}
          isLoading={decisionInFlight !== null}
          onConfirm={() => form.sendDecision(decisionToConfirm)}
          onClose={form.cancelConfirmation}
        />
      )}
      <DiscardChangesGuard ref={guardRef} hasChanges={form.hasChanges} />
    </FormScreen>
  );
}
