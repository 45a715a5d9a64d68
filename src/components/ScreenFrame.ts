import { createContext, type ReactNode } from 'react';

/** The parts of a screen's header that the navigator supplies. */
export interface ScreenFrame {
  onBack?: () => void;
  onOpenMenu?: () => void;
  /** Online indicator and notification bell. */
  status?: ReactNode;
  /** Shown below the header, for example the pending changes bar. */
  banner?: ReactNode;
  /** True when a tab bar covers the bottom safe area. */
  hasTabBar?: boolean;
}

export const ScreenFrameContext = createContext<ScreenFrame>({});
