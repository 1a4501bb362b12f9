import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { startMetaLogin } from '@/lib/api/generated';
import { showApiError } from '@/lib/api/showErrors';
import type { RootScreenProps } from '@/lib/routeParams';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';

/**
 * Opens Facebook Login and puts its connect code in the route's parameters. On Android the deep
 * link can do that too, or instead, so the screen reads the code from there only.
 */
export function useMetaLogin(venueId: string) {
  const { t } = useTranslation('social');
  const { authBrowser } = useServices();
  const navigation = useNavigation<RootScreenProps<'SocialLinks'>['navigation']>();

  return useMutation({
    mutationFn: async () => {
      const redirectUri = authBrowser.createRedirectUri('meta-connect');
      const { data } = await startMetaLogin({ path: { venueId }, body: { redirectUri } });
      return authBrowser.openAuthSession(data.loginUrl, redirectUri);
    },
    onSuccess: (returnUrl) => {
      const connectCode = returnUrl ? Linking.parse(returnUrl).queryParams?.connectCode : undefined;
      if (typeof connectCode === 'string') navigation.setParams({ connectCode });
    },
    onError: (error) =>
      isAxiosError(error) ? showApiError(error) : showErrorToast(t('connect.browserFailed')),
  });
}
