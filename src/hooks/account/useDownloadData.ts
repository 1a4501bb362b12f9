import { useMutation } from '@tanstack/react-query';

import { exportAccount } from '@/lib/api/generated';
import { showApiError } from '@/lib/api/showErrors';
import { useServices } from '@/services/ServicesContext';

const EXPORT_FILE_NAME = 'fernfork-data.json';

/** A mutation and not a query, so that the export is never cached. */
export function useDownloadData() {
  const { sharing } = useServices();

  return useMutation({
    mutationFn: async () => sharing.shareJsonFile(EXPORT_FILE_NAME, (await exportAccount()).data),
    onError: showApiError,
  });
}
