import { DrawerActions } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { ScreenFrameContext, type ScreenFrame } from '../components';
import { useCurrentUser } from '../hooks';
import { PendingBar } from '../screens/sync/PendingBar';
import { useBreakpoint } from '../theme';
import { hasAccess } from './access';
import { HeaderStatus } from './HeaderStatus';
import { useAppNavigation, useHasRoomForTabBar } from './hooks';
import { ROUTES } from './routes';
import type { AppParams } from './types';
import { UnavailableScreen } from './UnavailableScreen';

interface RouteFrameProps {
  route: { key: string; name: keyof AppParams };
  children: ReactNode;
}

/** Enforces the route's access level and supplies the navigation controls of its header. */
export function RouteFrame({ route, children }: RouteFrameProps) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { isWide } = useBreakpoint();
  const hasRoomForTabBar = useHasRoomForTabBar();
  const [isRoot] = useState(() => navigation.getState().routes[0].key === route.key);

  const frame = useMemo<ScreenFrame>(() => {
    const banner = route.name === 'PendingChanges' ? undefined : <PendingBar />;
    if (!isRoot) return { banner, onBack: navigation.goBack };
    return {
      banner,
      status: <HeaderStatus />,
      onOpenMenu: isWide ? undefined : () => navigation.dispatch(DrawerActions.openDrawer()),
      hasTabBar: hasRoomForTabBar,
    };
  }, [hasRoomForTabBar, isRoot, isWide, navigation, route.name]);

  return (
    <ScreenFrameContext.Provider value={frame}>
      {hasAccess(user, ROUTES[route.name].access) ? (
        children
      ) : (
        <UnavailableScreen reason="denied" />
      )}
    </ScreenFrameContext.Provider>
  );
}
