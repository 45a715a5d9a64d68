import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  createDrawerNavigator,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StatusBar } from 'react-native';
import { InertView } from '../components';
import { PERMANENT_DRAWER_WIDTH, useBreakpoint, useTheme } from '../theme';
import { DrawerContent } from './DrawerContent';
import { createLinking } from './linking';
import { RouteFrame } from './RouteFrame';
import { ROUTES } from './routes';
import { SCREENS } from './screenComponents';
import { getTabName, SECTION_NAMES, TABS_ROUTE_NAME, type SectionName } from './sections';
import { TabBar } from './TabBar';
import type { AppParams } from './types';

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator<AppParams>();

const LINKING = createLinking(ROUTES);
const NO_HEADER = { headerShown: false };

const renderDrawerContent = (props: DrawerContentComponentProps) => <DrawerContent {...props} />;
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderRouteFrame = ({ route, children }: ComponentProps<typeof RouteFrame>) => (
  <RouteFrame route={route}>{children}</RouteFrame>
);

function SectionStack({ section }: { section: SectionName }) {
  return (
    <Stack.Navigator
      initialRouteName={section}
      screenOptions={NO_HEADER}
      screenLayout={renderRouteFrame}
    >
      {SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function SectionTabs() {
  const { isWide } = useBreakpoint();
  const isCoveredByDrawer = useDrawerStatus() === 'open' && !isWide;
  return (
    <InertView isInert={isCoveredByDrawer} className="flex-1">
      <Tabs.Navigator
        screenOptions={NO_HEADER}
        tabBar={renderTabBar}
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      >
        {SECTION_NAMES.map(section => (
          <Tabs.Screen key={section} name={getTabName(section)}>
            {() => <SectionStack section={section} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </InertView>
  );
}

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { primary, background, card, border, foreground: text } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card, border, text },
    };
  }, [scheme, colors]);
}

/** The signed-in app: a drawer around tabs around one native stack per section. */
export function AppNavigator() {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const theme = useNavigationTheme();
  const formatTitle = (routeName = 'Home') => {
    const section = ROUTES[routeName as keyof AppParams]?.section ?? 'Home';
    return `${t(`common.navigation.sections.${section}`)} · ${t('common.appName')}`;
  };
  return (
    <NavigationContainer
      linking={LINKING}
      theme={theme}
      documentTitle={{ formatter: (_, route) => formatTitle(route?.name) }}
    >
      <StatusBar barStyle="light-content" />
      <Drawer.Navigator
        drawerContent={renderDrawerContent}
        screenOptions={{
          headerShown: false,
          drawerType: isWide ? 'permanent' : 'front',
          // An edge swipe would compete with the stack's back gesture.
          swipeEdgeWidth: 0,
          overlayAccessibilityLabel: t('common.actions.close'),
          drawerStyle: {
            width: isWide ? PERMANENT_DRAWER_WIDTH : 312,
            borderTopRightRadius: 0,
            borderBottomRightRadius: 0,
          },
        }}
      >
        <Drawer.Screen name={TABS_ROUTE_NAME} component={SectionTabs} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
