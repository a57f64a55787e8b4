import dayjs from 'dayjs';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LANGUAGES, type Language } from '@/constants/strings/catalog';
import { DEVICE_DATABASE_NAME } from '@/db/storageKeys';
import type { CoreServices } from '@/services/coreServices';
import type { DeviceLocale, LocaleService } from '@/services/locale';
import { APPEARANCES } from '@/services/systemAppearance';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

/** Each setting is stored under its own name. A missing or unknown value means its default. */
const settingsSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  language: z.enum(LANGUAGE_PREFERENCES).catch('system'),
  /** Whether dictation may send audio to the system's speech service. */
  speechServiceConsent: z.enum(['unset', 'granted']).catch('unset'),
});

type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  isLoaded: boolean;
  deviceLocale: DeviceLocale;
  /** The last local midnight. A change renders labels such as "Today" again. */
  startOfToday: number;
  /** Never rejects: if storage is unreadable, the defaults apply. */
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  refreshDeviceLocale(): void;
  refreshStartOfToday(): void;
}

export type SettingsStore = StoreApi<SettingsState>;

/** Returns the chosen language, or else the device's most preferred one that the app has. */
export function selectLanguage({ language, deviceLocale }: SettingsState): Language {
  if (language !== 'system') {
    return language;
  }
  const supportedLanguages = deviceLocale.languageTags.flatMap((tag) =>
    LANGUAGES.filter((candidate) => candidate === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? 'en';
}

export function createSettingsStore(
  services: Pick<CoreServices, 'storage' | 'logger' | 'clock'> & { locale: LocaleService },
): SettingsStore {
  const database = services.storage.openDatabase(DEVICE_DATABASE_NAME);
  const getStartOfToday = (): number => dayjs(services.clock.now()).startOf('day').valueOf();

  return createStore<SettingsState>((set, get) => ({
    appearance: 'system',
    language: 'system',
    speechServiceConsent: 'unset',
    isLoaded: false,
    deviceLocale: services.locale.getDeviceLocale(),
    startOfToday: getStartOfToday(),

    async loadSettings() {
      try {
        set(settingsSchema.parse(await database.getMany(Object.keys(settingsSchema.shape))));
      } catch (error) {
        services.logger.logError('Loading the settings failed', error);
      }
      set({ isLoaded: true });
    },

    async updateSettings(changes) {
      await database.setMany(changes);
      set(changes);
    },

    refreshStartOfToday() {
      const startOfToday = getStartOfToday();
      if (startOfToday !== get().startOfToday) {
        set({ startOfToday });
      }
    },

    refreshDeviceLocale() {
      const deviceLocale = services.locale.getDeviceLocale();
      if (!isEqual(deviceLocale, get().deviceLocale)) {
        set({ deviceLocale });
      }
    },
  }));
}
