import type { HandlerContext } from '../router';

export function registerLoyaltyHandlers(_context: HandlerContext) {}
