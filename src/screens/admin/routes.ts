import type { RouteTable } from '../../navigation';

export type AdminParams = {
  Admin: undefined;
  AdminUsers: undefined;
  AdminMarkets: undefined;
  AdminDistributors: undefined;
  AdminSuppliers: undefined;
  AdminProducts: undefined;
  AdminSettings: undefined;
};

/** Most users never open Admin, so its screens load on demand, as one chunk. */
function defineRoute(screenName: keyof typeof import('./screens'), path: string) {
  const loadComponent = async () => (await import('./screens'))[screenName];
  return { loadComponent, path, section: 'Admin', access: 'admins' } as const;
}

export const adminRoutes: RouteTable<AdminParams> = {
  Admin: defineRoute('AdminScreen', 'admin'),
  AdminUsers: defineRoute('UsersScreen', 'admin/users'),
  AdminMarkets: defineRoute('MarketsScreen', 'admin/markets'),
  AdminDistributors: defineRoute('DistributorsScreen', 'admin/distributors'),
  AdminSuppliers: defineRoute('SuppliersScreen', 'admin/suppliers'),
  AdminProducts: defineRoute('ProductsScreen', 'admin/products'),
  AdminSettings: defineRoute('SettingsScreen', 'admin/settings'),
};
