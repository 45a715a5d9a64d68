import type { IconName } from '../components';
import { hasAccess, type Access, type UserRights } from './access';

/** The drawer's entries in order. Each has its own stack, rooted at the route of the same name. */
export const SECTION_NAMES = [
  'Home',
  'Accounts',
  'Plan',
  'Calls',
  'Insights',
  'Dashboards',
  'Objectives',
  'TeamVisits',
  'SurveyReports',
  'Documents',
  'Admin',
  'Profile',
] as const;

export type SectionName = (typeof SECTION_NAMES)[number];

export const SECTION_ICONS: Record<SectionName, { idle: IconName; active: IconName }> = {
  Home: { idle: 'home-outline', active: 'home' },
  Accounts: { idle: 'store-outline', active: 'store' },
  Plan: { idle: 'calendar-week-outline', active: 'calendar-week' },
  Calls: { idle: 'phone-outline', active: 'phone' },
  Insights: { idle: 'lightbulb-on-outline', active: 'lightbulb-on' },
  Dashboards: { idle: 'chart-box-outline', active: 'chart-box' },
  Objectives: { idle: 'target', active: 'target' },
  TeamVisits: { idle: 'map-marker-check-outline', active: 'map-marker-check' },
  SurveyReports: { idle: 'clipboard-list-outline', active: 'clipboard-list' },
  Documents: { idle: 'presentation', active: 'presentation' },
  Admin: { idle: 'shield-account-outline', active: 'shield-account' },
  Profile: { idle: 'account-outline', active: 'account' },
};

const RESTRICTED_SECTIONS: Partial<Record<SectionName, Access>> = {
  TeamVisits: 'managers',
  Admin: 'admins',
};

/** Returns the sections that the drawer and Home offer to `user`. */
export function listSections(user: UserRights): SectionName[] {
  return SECTION_NAMES.filter(section =>
    hasAccess(user, RESTRICTED_SECTIONS[section] ?? 'everyone'),
  );
}

export function getTabBarSections(user: UserRights): SectionName[] {
  return ['Home', 'Accounts', user.role === 'inside' ? 'Calls' : 'Plan', 'Insights', 'Dashboards'];
}

/** Returns the name of the tab that holds the section's stack. */
export function getTabName(section: SectionName): string {
  return `${section}Tab`;
}

export function findSectionByTabName(tabName: string | undefined): SectionName | undefined {
  return SECTION_NAMES.find(section => getTabName(section) === tabName);
}

/** The drawer's only route, which holds the tabs. */
export const TABS_ROUTE_NAME = 'Tabs';
