import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { parsePasswordLink } from '../features/auth/passwordLinks';
import { findSectionByTabName, getTabName, TABS_ROUTE_NAME, type SectionName } from './sections';

type LinkedRoutes = Record<string, { path: string; section: SectionName }>;

/**
 * Gives each route one URL, whichever stack shows it. Opening a URL rebuilds the route's own
 * section with the section's root screen beneath it, so that Back has somewhere to go.
 */
export function createLinking(routes: LinkedRoutes) {
  const screens = Object.fromEntries(
    Object.entries(routes).map(([name, { path }]) => [name, path]),
  );
  const flatConfig = { screens };
  return {
    prefixes: ['caskline://'],
    // The session screens handle these links, before the navigator mounts.
    filter: url => parsePasswordLink(url) === null,
    getStateFromPath: path => {
      const route = getStateFromPath<ParamListBase>(path, flatConfig)?.routes[0];
      if (!route) return undefined;
      const { section } = routes[route.name];
      const stackRoutes = route.name === section ? [route] : [{ name: section }, route];
      const tab = {
        name: getTabName(section),
        state: { index: stackRoutes.length - 1, routes: stackRoutes },
      };
      return { routes: [{ name: TABS_ROUTE_NAME, state: { routes: [tab] } }] };
    },
    getPathFromState: state => {
      const route = findFocusedRoute(state);
      // A tab is the focused route until its lazy stack has mounted.
      const name = findSectionByTabName(route?.name) ?? route?.name;
      if (!name || !(name in routes)) return '/';
      const params = name === route?.name ? route.params : undefined;
      // `path` is the URL that opened the route, which a wildcard pattern cannot rebuild.
      if (routes[name].path === '*') return route?.path ?? '/';
      return getPathFromState<ParamListBase>({ routes: [{ name, params }] }, flatConfig);
    },
    // Without an action, the container resets to the state that the URL describes.
    getActionFromState: () => undefined,
  } satisfies LinkingOptions<ParamListBase>;
}
