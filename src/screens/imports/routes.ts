import type { RouteTable } from '../../navigation';
import type { ImportKind } from '../../services/generatedApi';
import { ImportsScreen } from './history/ImportsScreen';
import { ImportScreen } from './ImportScreen';

export type ImportsParams = {
  /** With `kind`, the upload sheet is open. */
  Imports: { kind?: ImportKind } | undefined;
  Import: { importId: string };
};

export const importsRoutes: RouteTable<ImportsParams> = {
  Imports: { component: ImportsScreen, path: 'admin/imports', section: 'Admin', access: 'admins' },
  Import: {
    component: ImportScreen,
    path: 'admin/imports/:importId',
    section: 'Admin',
    access: 'admins',
  },
};
