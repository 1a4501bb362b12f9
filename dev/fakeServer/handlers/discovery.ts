import type { HandlerContext } from '../router';

export function registerDiscoveryHandlers(_context: HandlerContext) {}
