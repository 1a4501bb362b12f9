import type { HandlerContext } from '../router';

export function registerMenusHandlers(_context: HandlerContext) {}
