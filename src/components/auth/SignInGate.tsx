import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/shared/Header';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useIsSignedIn, useSessionStore } from '@/stores/session';

import { SignInPrompt } from './SignInPrompt';

export interface SignInGateProps {
  title: string;
  prompt: ComponentProps<typeof SignInPrompt>;
  /** Keeps a form mounted behind the prompt when the session expires, so that it loses no input. */
  shouldStayMounted?: boolean;
  children: ReactNode;
}

/** Renders the screen in `children` for a signed-in user, and a sign-in screen for anyone else. */
export function SignInGate({
  title,
  prompt,
  shouldStayMounted = false,
  children,
}: SignInGateProps) {
  const isSignedIn = useIsSignedIn();
  const userId = useSessionStore((state) => state.userId);
  const [wasSignedIn, setWasSignedIn] = useState(isSignedIn);
  if (isSignedIn && !wasSignedIn) setWasSignedIn(true);

  return (
    <View className="flex-1">
      {(isSignedIn || (shouldStayMounted && wasSignedIn)) && (
        // The key discards the input when another user signs in.
        <View key={userId} aria-hidden={!isSignedIn} collapsable={false} className="flex-1">
          {children}
        </View>
      )}
      {!isSignedIn && (
        <View className="absolute inset-0">
          <ScrollScreen header={<Header title={title} />}>
            <SignInPrompt {...prompt} />
          </ScrollScreen>
        </View>
      )}
    </View>
  );
}
