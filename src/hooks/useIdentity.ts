import { selectCurrentUser, selectOrg } from '../features/auth/identitySlice';
import { useAppSelector } from './useAppStore';

export function useCurrentUser() {
  return useAppSelector(selectCurrentUser);
}

export function useOrg() {
  return useAppSelector(selectOrg);
}
