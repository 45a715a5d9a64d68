import type { ComponentType } from 'react';
import type { Access } from './access';
import type { SectionName } from './sections';
import type { AppParams, ScreenProps } from './types';

/** Only the first screen is part of the start; the code of every other one loads on demand. */
type RouteScreen<Name extends keyof AppParams> =
  | { component: ComponentType<ScreenProps<Name>> }
  | { loadComponent: () => Promise<ComponentType<ScreenProps<Name>>> };

interface RouteSettings {
  /** Web URL pattern, such as `accounts/:accountId`. Other params are query strings. */
  path: string;
  /** The section whose stack opens the route from a URL. */
  section: SectionName;
  access: Access;
}

export type RouteTable<Params> = {
  [Name in keyof Params & keyof AppParams]: RouteScreen<Name> & RouteSettings;
};
