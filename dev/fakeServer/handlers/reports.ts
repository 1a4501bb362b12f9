import type { HandlerContext } from '../router';

export function registerReportsHandlers(_context: HandlerContext) {}
