import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { WIDE_BREAKPOINT } from '../theme';
import { getTabName, TABS_ROUTE_NAME, type SectionName } from './sections';
import type { AppParams } from './types';

const MIN_HEIGHT_WITH_TAB_BAR = 480;

/** Returns the navigation object of the current stack. Every stack can open every route. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<AppParams>>();
}

/** Returns a function that switches to a section and shows its root screen. */
export function useOpenSection() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends SectionName>(section: Name, params?: AppParams[Name]) =>
      navigation.dispatch(
        CommonActions.navigate(TABS_ROUTE_NAME, {
          screen: getTabName(section),
          params: { screen: section, params, pop: true },
        }),
      ),
    [navigation],
  );
}

/** Returns false on wide windows, which have the permanent drawer, and on a phone in landscape. */
export function useHasRoomForTabBar(): boolean {
  const { width, height } = useWindowDimensions();
  return width < WIDE_BREAKPOINT && height >= MIN_HEIGHT_WITH_TAB_BAR;
}
