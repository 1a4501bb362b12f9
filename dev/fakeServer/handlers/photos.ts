import type { HandlerContext } from '../router';

export function registerPhotosHandlers(_context: HandlerContext) {}
