import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';

import { useHasSessionExpired, useSessionStore } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';

import { useCurrentUser } from './useCurrentUser';

type Navigation = NavigationContainerRef<ParamListBase>;

/** Returns the root navigation once the navigator has mounted, which waits for fonts and the cache. */
function useReadyNavigation(): Navigation | undefined {
  const navigation = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => navigation?.addListener('state', listener) ?? (() => undefined),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => (navigation?.isReady() ? navigation : undefined));
}

/** Removes the screens that `shouldClose` selects. The others keep their state. */
function closeScreens(navigation: Navigation, shouldClose: (routeName: string) => boolean): void {
  const state = navigation.getRootState();
  if (!state) return;
  const routes = state.routes.filter(({ name }) => !shouldClose(name));
  if (routes.length === state.routes.length) return;
  navigation.dispatch(
    routes.length > 0
      ? CommonActions.reset({ ...state, routes, index: routes.length - 1 })
      : CommonActions.reset({ routes: [{ name: 'Tabs' }] }),
  );
}

function runPendingAction(): void {
  const { pendingAction } = useSignInStore.getState();
  useSignInStore.setState({ pendingAction: null });
  pendingAction?.();
}

/** Opens and closes Welcome and Profile setup above the current screen as the session changes. */
export function useSessionNavigation(): void {
  const navigation = useReadyNavigation();
  const user = useCurrentUser();
  const hasUser = user !== null;
  const needsProfileSetup = user?.displayName === null;
  const hasSeenWelcome = useSessionStore((state) => state.hasSeenWelcome);
  const shouldOfferSignIn = useHasSessionExpired() && !hasSeenWelcome;

  useEffect(() => {
    if (!navigation || !hasUser) return;
    if (needsProfileSetup) {
      closeScreens(navigation, (name) => name === 'Welcome');
      navigation.navigate('ProfileSetup');
    } else {
      closeScreens(navigation, (name) => name === 'Welcome' || name === 'ProfileSetup');
      runPendingAction();
    }
  }, [navigation, hasUser, needsProfileSetup]);

  useEffect(() => {
    if (shouldOfferSignIn) navigation?.navigate('Welcome');
  }, [navigation, shouldOfferSignIn]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ userId }, previous) => {
        if (!navigation || previous.userId === null || userId === previous.userId) return;
        // The open screens belong to the previous user, unless the new one signed in from them.
        const isResumingAction =
          userId !== null && useSignInStore.getState().pendingAction !== null;
        if (!isResumingAction) closeScreens(navigation, (name) => name !== 'Tabs');
      }),
    [navigation],
  );
}
