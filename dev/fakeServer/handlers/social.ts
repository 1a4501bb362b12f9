import type { HandlerContext } from '../router';

export function registerSocialHandlers(_context: HandlerContext) {}
