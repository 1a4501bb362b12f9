import type { ErrorBody } from '@/lib/api/generated';

/** Thrown by a handler to answer with the API's error body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}
