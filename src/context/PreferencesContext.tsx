import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';

import { LANGUAGES } from '../i18n';
import { usePlatform } from '../platform';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  /** Null follows the device's language. */
  language: z.enum(LANGUAGES).nullable(),
  theme: z.enum(['system', 'light', 'dark']),
  dismissedUpdateVersion: z.string().optional(),
});

type StoredPreferences = z.infer<typeof preferencesSchema>;

export interface Preferences extends StoredPreferences {
  setLanguage(language: StoredPreferences['language']): void;
  setTheme(theme: StoredPreferences['theme']): void;
  dismissUpdate(version: string): void;
}

const DEFAULT_PREFERENCES: StoredPreferences = { language: null, theme: 'system' };

export const PreferencesContext = createContext<Preferences | null>(null);

/** Holds the device's language and theme. It renders nothing until they are read. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const storage = useMemo(() => platform.openStorage('device'), [platform]);
  const [stored, setStored] = useState<StoredPreferences | null>(null);

  useEffect(() => {
    storage
      .getItem(PREFERENCES_KEY)
      .then(value => (value ? preferencesSchema.parse(JSON.parse(value)) : DEFAULT_PREFERENCES))
      .then(setStored, () => setStored(DEFAULT_PREFERENCES));
  }, [storage]);

  const preferences = useMemo((): Preferences | null => {
    const savePreferences = (next: StoredPreferences) => {
      setStored(next);
      storage
        .setItem(PREFERENCES_KEY, JSON.stringify(next))
        .catch(platform.crashReporter.recordError);
    };
    return (
      stored && {
        ...stored,
        setLanguage: language => savePreferences({ ...stored, language }),
        setTheme: theme => savePreferences({ ...stored, theme }),
        dismissUpdate: version => savePreferences({ ...stored, dismissedUpdateVersion: version }),
      }
    );
  }, [platform, storage, stored]);

  return (
    preferences && (
      <PreferencesContext.Provider value={preferences}>{children}</PreferencesContext.Provider>
    )
  );
}
