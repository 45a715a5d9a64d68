import type { RouteTable } from '../../navigation';
import type { ImportKind } from '../../services/generatedApi';

export type ImportsParams = {
  /** With `kind`, the upload sheet is open. */
  Imports: { kind?: ImportKind } | undefined;
  Import: { importId: string };
};

export const importsRoutes: RouteTable<ImportsParams> = {
  Imports: {
    loadComponent: async () => (await import('./screens')).ImportsScreen,
    path: 'admin/imports',
    section: 'Admin',
    access: 'admins',
  },
  Import: {
    loadComponent: async () => (await import('./screens')).ImportScreen,
    path: 'admin/imports/:importId',
    section: 'Admin',
    access: 'admins',
  },
};
