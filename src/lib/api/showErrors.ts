import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { showErrorToast } from '@/lib/toast';

import { getErrorMessage, getRefusal } from './errors';

export function showApiError(error: unknown): void {
  showErrorToast(getErrorMessage(error));
}

/** Shows the error as a toast, and each of its `fieldErrors` beside the form field of that name. */
export function showFormErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  for (const [fieldName, message] of Object.entries(getRefusal(error)?.fieldErrors ?? {})) {
    // An error on a field that the form lacks could never be cleared by typing.
    if (get(form.getValues(), fieldName) !== undefined) {
      form.setError(fieldName as Path<Values>, { type: 'server', message });
    }
  }
  showApiError(error);
}
