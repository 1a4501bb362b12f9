import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HiddenVenueList } from '@/components/reports/HiddenVenueList';
import { OpenReportList } from '@/components/reports/OpenReportList';
import { Header } from '@/components/shared/Header';
import { Screen } from '@/components/shared/Screen';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { ReviewerSignInGate } from '@/components/verification/ReviewerSignInGate';

const SEGMENTS = ['open', 'hidden'] as const;

export function ReportQueueScreen() {
  const { t } = useTranslation('reports');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('open');

  return (
    <ReviewerSignInGate title={t('queue.title')}>
      <Screen header={<Header variant="list" title={t('queue.title')} />}>
        <SegmentedControl
          label={t('queue.title')}
          options={SEGMENTS.map((value) => ({ value, label: t(`queue.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
          className="mx-4 mb-1 mt-4"
        />
        {segment === 'open' ? <OpenReportList /> : <HiddenVenueList />}
      </Screen>
    </ReviewerSignInGate>
  );
}
