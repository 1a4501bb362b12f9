import { randomUUID } from 'node:crypto';

import type {
  CreateDishData,
  CreateDishResponse,
  ListVenueMenusData,
  ListVenueMenusResponse,
  MenuDetail,
} from '@/lib/api/generated';

import type { HandlerContext } from '../router';

export function registerMenusHandlers({ router }: HandlerContext) {
  const menusByVenueId = new Map<string, MenuDetail[]>();
  const listMenus = (venueId: string) => menusByVenueId.get(venueId) ?? [];

  function createMenu(venueId: string, name: string): MenuDetail {
    const menus = listMenus(venueId);
    const menu = { id: randomUUID(), name, active: true, sortOrder: menus.length, dishes: [] };
    menusByVenueId.set(venueId, [...menus, menu]);
    return menu;
  }

  router.addRoute<ListVenueMenusData, ListVenueMenusResponse>(
    'GET',
    '/v1/venues/{venueId}/menus',
    ({ path }) => ({
      items: listMenus(path.venueId),
      nextCursor: null,
    }),
  );

  router.addRoute<CreateDishData, CreateDishResponse>(
    'POST',
    '/v1/venues/{venueId}/menus/{menuId}/dishes',
    ({ path, body: { requestId: _requestId, ...fields } }) => {
      const dish = { id: randomUUID(), description: null, tags: [], allergens: null, ...fields };
      listMenus(path.venueId)
        .find(({ id }) => id === path.menuId)
        ?.dishes.push(dish);
      return dish;
    },
  );

  return { createMenu };
}
