// `AppNavigator` is not exported here: it imports every screen, and screens import this module.
export { hasAccess } from './access';
export { useAppNavigation, useOpenSection } from './hooks';
export type { RouteTable } from './RouteTable';
export { getTabBarSections, listSections, SECTION_ICONS } from './sections';
export type { ScreenProps } from './types';
