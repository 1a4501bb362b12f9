import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { PagedList } from '@/components/shared/PagedList';
import { useOpenReports } from '@/hooks/reports/useModerationLists';

import { ReportCard } from './ReportCard';
import { ResolutionDialog, type Resolution } from './ResolutionDialog';

export function OpenReportList() {
  const { t } = useTranslation('reports');
  const query = useOpenReports();
  const [resolution, setResolution] = useState<Resolution | null>(null);

  return (
    <>
      <PagedList
        query={query}
        getKey={(report) => report.id}
        renderItem={(report) => (
          <ReportCard report={report} onAction={(action) => setResolution({ report, action })} />
        )}
        empty={
          <EmptyState
            icon="flag-outline"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
      />
      {resolution && <ResolutionDialog {...resolution} onClose={() => setResolution(null)} />}
    </>
  );
}
