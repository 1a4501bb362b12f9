import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryView } from '@/components/shared/QueryView';
import { Sheet } from '@/components/shared/Sheet';
import { Skeleton } from '@/components/shared/Skeleton';
import { useConnectMetaPage, useMetaPages } from '@/hooks/social/useMetaConnection';
import { getRefusal } from '@/lib/api/errors';

import { MetaPageRow } from './MetaPageRow';

interface MetaPageSheetProps {
  venueId: string;
  connectCode: string;
  connectedPageId?: string;
  onLogIn: () => void;
  onClose: () => void;
}

export function MetaPageSheet({
  venueId,
  connectCode,
  connectedPageId,
  onLogIn,
  onClose,
}: MetaPageSheetProps) {
  const { t } = useTranslation('social');
  const pagesQuery = useMetaPages(venueId, connectCode);
  const connect = useConnectMetaPage(venueId);
  const [chosenPageId, setChosenPageId] = useState(connectedPageId);

  const pages = pagesQuery.data?.items ?? [];
  const connectablePages = pages.filter((page) => page.isConnectable);
  const selectedPage =
    connectablePages.length === 1
      ? connectablePages[0]
      : connectablePages.find((page) => page.id === chosenPageId);
  const isExpired = getRefusal(pagesQuery.error ?? connect.error)?.code === 'meta_login_expired';

  const connectPage = (pageId: string) =>
    connect.mutate({ path: { venueId }, body: { connectCode, pageId } }, { onSuccess: onClose });

  const logInAgain = () => {
    onClose();
    onLogIn();
  };

  if (isExpired || pagesQuery.data?.items.length === 0) {
    const reason = isExpired ? 'expired' : 'empty';
    return (
      <Sheet isOpen onClose={onClose} title={t('pages.title')}>
        <EmptyState
          icon="logo-facebook"
          title={t(`pages.${reason}.title`)}
          message={t(`pages.${reason}.message`)}
          action={{ label: t('pages.logInAgain'), onPress: logInAgain }}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('pages.title')} description={t('pages.description')}>
      <QueryView query={pagesQuery} skeleton={<Skeleton className="h-32" />}>
        {() => (
          <>
            <View role="radiogroup" aria-label={t('pages.title')} className="gap-2">
              {pages.map((page) => (
                <MetaPageRow
                  key={page.id}
                  page={page}
                  isSelected={page === selectedPage}
                  onPress={() => setChosenPageId(page.id)}
                />
              ))}
            </View>
            <Button
              label={t('pages.confirm')}
              onPress={() => selectedPage && connectPage(selectedPage.id)}
              disabled={!selectedPage}
              isLoading={connect.isPending}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
