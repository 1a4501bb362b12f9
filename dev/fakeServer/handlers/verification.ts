import type { HandlerContext } from '../router';

export function registerVerificationHandlers(_context: HandlerContext) {}
