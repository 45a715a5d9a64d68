import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Session, SessionController, SessionState } from '../features/auth/SessionController';

const SessionContext = createContext<SessionController | null>(null);
/** Separate from the controller, so that a screen keeps its user until it is unmounted. */
const SignedInContext = createContext<Session | null>(null);

export const SessionControllerProvider = SessionContext.Provider;
export const SessionProvider = SignedInContext.Provider;

export function useSessionController(): SessionController {
  const sessionController = useContext(SessionContext);
  if (sessionController === null) {
    throw new Error('useSessionController requires a SessionControllerProvider ancestor');
  }
  return sessionController;
}

export function useSessionState(): SessionState {
  const sessionController = useSessionController();
  return useSyncExternalStore(sessionController.subscribe, sessionController.getState);
}

export function useSession(): Session {
  const session = useContext(SignedInContext);
  if (session === null) {
    throw new Error('useSession requires a signed-in user');
  }
  return session;
}
