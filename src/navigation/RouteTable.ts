import type { ComponentType } from 'react';
import type { Access } from './access';
import type { SectionName } from './sections';
import type { AppParams, ScreenProps } from './types';

export interface RouteDefinition<Name extends keyof AppParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** Web URL pattern, such as `accounts/:accountId`. Other params are query strings. */
  path: string;
  /** The section whose stack opens the route from a URL. */
  section: SectionName;
  access: Access;
}

export type RouteTable<Params> = {
  [Name in keyof Params & keyof AppParams]: RouteDefinition<Name>;
};
