import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/shared/Header';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { ApplicationList } from '@/components/verification/ApplicationList';
import { ReviewerSignInGate } from '@/components/verification/ReviewerSignInGate';
import type { QueuedApplication } from '@/lib/api/generated';
import type { RootScreenProps } from '@/lib/routeParams';

const QUEUE_STATES = ['submitted', 'under_review'] as const;

export function ReviewerQueueScreen({ navigation }: RootScreenProps<'ReviewerQueue'>) {
  const { t } = useTranslation('verification');
  const [state, setState] = useState<QueuedApplication['state']>('submitted');
  const reportsButton = (
    <IconButton
      icon="flag-outline"
      label={t('queue.reports')}
      onPress={() => navigation.navigate('ReportQueue')}
    />
  );

  return (
    <ReviewerSignInGate title={t('queue.title')}>
      <Screen header={<Header variant="list" title={t('queue.title')} actions={reportsButton} />}>
        <SegmentedControl
          label={t('queue.segmentsLabel')}
          options={QUEUE_STATES.map((value) => ({ value, label: t(`queue.segments.${value}`) }))}
          value={state}
          onChange={setState}
          className="mx-4 mb-1 mt-4"
        />
        <ApplicationList key={state} state={state} />
      </Screen>
    </ReviewerSignInGate>
  );
}
