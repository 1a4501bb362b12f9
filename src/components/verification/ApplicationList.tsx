import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { PagedList } from '@/components/shared/PagedList';
import { useApplicationQueue } from '@/hooks/verification/useApplicationQueue';
import type { QueuedApplication } from '@/lib/api/generated';

import { ApplicationRow } from './ApplicationRow';

export function ApplicationList({ state }: { state: QueuedApplication['state'] }) {
  const { t } = useTranslation('verification');
  return (
    <PagedList
      query={useApplicationQueue(state)}
      getKey={(application) => application.id}
      renderItem={(application) => <ApplicationRow application={application} />}
      empty={
        <EmptyState
          icon="file-tray-outline"
          title={t(`queue.empty.${state}.title`)}
          message={t(`queue.empty.${state}.message`)}
        />
      }
    />
  );
}
