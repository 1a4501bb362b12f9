import { onlineManager, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { getErrorMessage, getErrorStatus, isNetworkError, isTimeoutError } from '@/lib/api/errors';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';

const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 400;

interface CodeSubmissionOptions<Code, Result> {
  sendCode(code: Code, requestId: string): Promise<Result>;
  offlineMessage: string;
  onSuccess(result: Result): void;
  onError?(): void;
}

function shouldRetryRequest(failureCount: number, error: unknown): boolean {
  const isConnectionLost = isNetworkError(error) && !isTimeoutError(error);
  return failureCount < MAX_RETRY_COUNT && isConnectionLost && onlineManager.isOnline();
}

/** The server may have committed a request that got no response, or a 5xx from a proxy. */
function isOutcomeUnknown(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === null || status >= 500;
}

/**
 * Sends one code at a time. A code whose outcome is unknown keeps its request ID, so sending it
 * again returns the first success instead of "Already stamped" or "Already redeemed".
 */
export function useCodeSubmission<Code, Result>({
  sendCode,
  offlineMessage,
  onSuccess,
  onError,
}: CodeSubmissionOptions<Code, Result>) {
  const { haptics } = useServices();
  // A ref, because the camera calls again before React renders `isPending`.
  const isSubmittingRef = useRef(false);
  const unconfirmedRequestIdsRef = useRef(new Map<string, string>());

  const mutation = useMutation({
    mutationFn: async (code: Code) => {
      const requestIds = unconfirmedRequestIdsRef.current;
      const codeKey = JSON.stringify(code);
      const requestId = requestIds.get(codeKey) ?? randomUUID();
      requestIds.delete(codeKey);
      try {
        return await sendCode(code, requestId);
      } catch (error) {
        if (isOutcomeUnknown(error)) requestIds.set(codeKey, requestId);
        throw error;
      }
    },
    retry: shouldRetryRequest,
    retryDelay: RETRY_DELAY_MS,
    onSuccess: (result) => {
      haptics.playHaptic('success');
      onSuccess(result);
    },
    onError: (error) => {
      const isOffline = isNetworkError(error) && !onlineManager.isOnline();
      showRefusal(isOffline ? offlineMessage : getErrorMessage(error));
      onError?.();
    },
    onSettled: () => {
      isSubmittingRef.current = false;
    },
  });

  function showRefusal(message: string): void {
    haptics.playHaptic('error');
    showErrorToast(message);
  }

  /** `onAccepted` is skipped when the screen has closed meanwhile. */
  function submitCode(code: Code, onAccepted?: (result: Result) => void): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    mutation.mutate(code, { onSuccess: (result) => onAccepted?.(result) });
  }

  return { submitCode, showRefusal, isSubmitting: mutation.isPending };
}
