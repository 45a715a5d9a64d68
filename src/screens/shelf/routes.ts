import type { RouteTable } from '../../navigation';

export type ShelfParams = {};

export const shelfRoutes: RouteTable<ShelfParams> = {};
