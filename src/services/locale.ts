export interface DeviceLocale {
  /** The user's BCP 47 language tags, most preferred first. */
  languageTags: string[];
  regionCode: string | null;
  /** Null if the locale's own clock format applies. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
}

export interface LocaleService {
  getDeviceLocale(): DeviceLocale;
}
