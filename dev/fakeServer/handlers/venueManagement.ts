import type { HandlerContext } from '../router';

export function registerVenueManagementHandlers(_context: HandlerContext) {}
