import type {
  ConnectMetaPageData,
  GetSocialLinksData,
  ListMetaPagesData,
  ListMetaPagesResponse,
  MetaConnectionDetail,
  MetaLoginStart,
  MetaPageOption,
  RequestMetaSyncData,
  SocialSettings,
  StartMetaLoginData,
  UpdateSocialLinksData,
} from '@/lib/api/generated';

import type { HandlerContext } from '../router';

const LINKS_PATH = '/v1/venues/{venueId}/social-links';

/** Links are stored as sent, and a sync stays pending until the test calls `finishSync`. */
export function registerSocialHandlers({ router }: HandlerContext) {
  const settingsByVenueId = new Map<string, SocialSettings>();
  const pages: MetaPageOption[] = [
    { id: '2001', name: 'The Fern on Facebook', isConnectable: true },
  ];

  function getSettings(venueId: string): SocialSettings {
    const settings = settingsByVenueId.get(venueId) ?? {
      urls: { meta: null, instagram: null, tiktok: null, x: null, other: null },
      isMetaSyncAvailable: true,
      metaConnection: null,
    };
    settingsByVenueId.set(venueId, settings);
    return settings;
  }

  function connectPage(venueId: string, pageId = '2001'): SocialSettings {
    const settings = getSettings(venueId);
    settings.metaConnection = {
      pageId,
      pageName: pages.find((page) => page.id === pageId)?.name ?? pageId,
      syncState: 'pending',
      failureMessage: null,
      needsReconnect: false,
      lastSyncAt: null,
      changedFields: [],
      skippedFields: [],
    };
    return settings;
  }

  function finishSync(venueId: string, result: Partial<MetaConnectionDetail> = {}): void {
    const settings = getSettings(venueId);
    settings.metaConnection &&= { ...settings.metaConnection, syncState: 'ok', ...result };
  }

  router.addRoute<GetSocialLinksData, SocialSettings>('GET', LINKS_PATH, ({ path }) =>
    getSettings(path.venueId),
  );

  router.addRoute<UpdateSocialLinksData, SocialSettings>('PATCH', LINKS_PATH, ({ path, body }) => {
    const settings = getSettings(path.venueId);
    Object.assign(settings.urls, body);
    return settings;
  });

  router.addRoute<StartMetaLoginData, MetaLoginStart>(
    'POST',
    '/v1/venues/{venueId}/meta-logins',
    () => ({
      loginUrl: 'https://example.org/dialog/oauth',
    }),
  );

  router.addRoute<ListMetaPagesData, ListMetaPagesResponse>(
    'GET',
    '/v1/venues/{venueId}/meta-pages',
    () => ({
      items: pages,
      nextCursor: null,
    }),
  );

  router.addRoute<ConnectMetaPageData, SocialSettings>(
    'PUT',
    '/v1/venues/{venueId}/meta-connection',
    ({ path, body }) => connectPage(path.venueId, body.pageId),
  );

  router.addRoute<RequestMetaSyncData, SocialSettings>(
    'POST',
    '/v1/venues/{venueId}/meta-syncs',
    ({ path }) => {
      const settings = getSettings(path.venueId);
      settings.metaConnection &&= {
        ...settings.metaConnection,
        syncState: 'pending',
        failureMessage: null,
      };
      return settings;
    },
  );

  return { pages, getSettings, connectPage, finishSync };
}
