import type { HandlerContext } from '../router';

export function registerArticlesHandlers(_context: HandlerContext) {}
