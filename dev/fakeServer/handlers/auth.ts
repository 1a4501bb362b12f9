import type { HandlerContext } from '../router';

export function registerAuthHandlers(_context: HandlerContext) {}
