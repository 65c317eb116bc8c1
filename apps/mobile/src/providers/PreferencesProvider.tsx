import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { z } from 'zod';

import { LOCALES } from '@suindara/shared/schemas/company';

import { i18n } from '../i18n/i18n';
import type { KeyValueStore } from '../platform/storage';
import { LocaleProvider } from './LocaleProvider';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Outside every user's namespace, because preferences also apply before sign-in. */
const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  /** Absent while the interface follows the device language. */
  locale: z.enum(LOCALES).optional(),
  theme: z.enum(THEME_PREFERENCES).default('system'),
});
type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

async function loadPreferences(store: KeyValueStore): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await store.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    // The session reports unreadable storage, and its error screen needs a language and a theme.
    return preferencesSchema.parse({});
  }
}

interface PreferencesProviderProps {
  store: KeyValueStore;
  children: ReactNode;
}

/** Renders nothing until the preferences are read, so that the wrong theme never flashes. */
export function PreferencesProvider({
  store,
  children,
}: PreferencesProviderProps): ReactElement | null {
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    void loadPreferences(store).then(async (stored) => {
      if (stored.locale) await i18n.changeLanguage(stored.locale);
      setPreferences(stored);
    });
  }, [store]);

  const value = useMemo(
    (): PreferencesValue | null =>
      preferences && {
        preferences,
        async updatePreferences(changes) {
          const nextPreferences = { ...preferences, ...changes };
          setPreferences(nextPreferences);
          if (changes.locale) await i18n.changeLanguage(changes.locale);
          await store.setItem(STORAGE_KEY, JSON.stringify(nextPreferences));
        },
      },
    [preferences, store],
  );

  return (
    value && (
      <PreferencesContext value={value}>
        <LocaleProvider>{children}</LocaleProvider>
      </PreferencesContext>
    )
  );
}

export function usePreferences(): PreferencesValue {
  const value = use(PreferencesContext);
  if (!value) throw new Error('usePreferences was called outside PreferencesProvider');
  return value;
}
