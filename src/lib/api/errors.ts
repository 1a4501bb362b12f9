import { onlineManager } from '@tanstack/react-query';
import { AxiosError, isAxiosError } from 'axios';

import { i18n } from '@/lib/i18n';

import type { ErrorBody } from './generated';

/** Returns the server's `{code, message}` body, or null for any other error. */
export function getRefusal(error: unknown): ErrorBody | null {
  const body = isAxiosError<Partial<ErrorBody> | undefined>(error) && error.response?.data;
  if (!body || typeof body.code !== 'string' || typeof body.message !== 'string') {
    return null;
  }
  return { ...body, code: body.code, message: body.message };
}

export function getErrorStatus(error: unknown): number | null {
  return (isAxiosError(error) && error.response?.status) || null;
}

export function isTimeoutError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT)
  );
}

/** True when the request got no response: the device is offline, the server is down or it timed out. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response && error.code !== AxiosError.ERR_CANCELED;
}

/** Returns the text to show the user for any error. */
export function getErrorMessage(error: unknown): string {
  if (isTimeoutError(error)) {
    return i18n.t('app:errors.timeout');
  }
  if (isNetworkError(error)) {
    return i18n.t(onlineManager.isOnline() ? 'app:errors.unreachable' : 'app:errors.offline');
  }
  const refusal = getRefusal(error);
  // The `message` of a validation refusal names parameters. Its field errors are in the user's words.
  const [fieldMessage] =
    refusal?.code === 'invalid_input' ? Object.values(refusal.fieldErrors ?? {}) : [];
  return fieldMessage ?? refusal?.message ?? i18n.t('app:errors.unexpected');
}
