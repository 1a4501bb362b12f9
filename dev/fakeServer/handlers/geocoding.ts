import type { HandlerContext } from '../router';

export function registerGeocodingHandlers(_context: HandlerContext) {}
