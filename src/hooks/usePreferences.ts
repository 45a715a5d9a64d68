import { useContext } from 'react';

import { PreferencesContext, type Preferences } from '../context/PreferencesContext';

export function usePreferences(): Preferences {
  const preferences = useContext(PreferencesContext);
  if (preferences === null) {
    throw new Error('usePreferences requires a PreferencesProvider ancestor');
  }
  return preferences;
}
