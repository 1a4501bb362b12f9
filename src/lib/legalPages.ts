import { resolveApiUrl } from './api/client';
import { openUrl } from './openUrl';

const LEGAL_PAGE_PATHS = { privacy: '/privacy', terms: '/terms', deletion: '/delete-account' };

export type LegalPage = keyof typeof LEGAL_PAGE_PATHS;

export function openLegalPage(page: LegalPage): void {
  void openUrl(resolveApiUrl(LEGAL_PAGE_PATHS[page]));
}
