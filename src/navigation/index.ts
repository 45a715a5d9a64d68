// `AppNavigator` is not exported here: it imports every screen, and screens import this module.
export { hasAccess, type Access } from './access';
export { useAppNavigation, useOpenSection } from './hooks';
export type { RouteTable } from './RouteTable';
export { getTabBarSections, listSections, SECTION_ICONS, type SectionName } from './sections';
export type { AppParams, ScreenProps } from './types';
