import type { HandlerContext } from '../router';

export function registerAccountHandlers(_context: HandlerContext) {}
