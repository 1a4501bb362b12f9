import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/services/ServicesContext';

import { CrashView } from './CrashView';

interface CrashBoundaryProps {
  children: ReactNode;
}

export function CrashBoundary({ children }: CrashBoundaryProps) {
  const { crashReporter } = useServices();

  function reportCrash(error: unknown): void {
    crashReporter.recordError(error instanceof Error ? error : new Error(String(error)));
    // After a crash during startup, the splash screen would cover the crash view.
    SplashScreen.hide();
  }

  return (
    <ErrorBoundary FallbackComponent={CrashView} onError={reportCrash}>
      {children}
    </ErrorBoundary>
  );
}
