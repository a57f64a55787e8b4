import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import { memoize } from 'es-toolkit/function/memoize';

import { BYTES_PER_KB, BYTES_PER_MB } from '@domain/units';

dayjs.extend(duration);

const DAYS_PER_WEEK = 7;

const DATE_PATTERNS = {
  weekday: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDateWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  heading: { weekday: 'long', day: 'numeric', month: 'long' },
  headingWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DatePattern = keyof typeof DATE_PATTERNS;

export interface FormatterOptions {
  localeTag: string;
  /** Null for the clock format of `localeTag`. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  dayNames: Record<'yesterday' | 'today' | 'tomorrow', string>;
  getCurrentTime(): number;
}

/** Times are epoch milliseconds, shown in the device's time zone. Other years show their year. */
export interface Formatter extends Pick<
  FormatterOptions,
  'localeTag' | 'uses24HourClock' | 'firstWeekday'
> {
  /** "8:15" */
  formatTime(time: number): string;
  /** "Today" or "4 Jan" */
  formatDay(time: number): string;
  /** "Today" or "Monday 4 January" */
  formatDayHeading(time: number): string;
  /** "Yesterday, 17:45" or "4 Jan, 14:02" */
  formatDayAndTime(time: number): string;
  /** "4 January 2027" */
  formatDate(time: number): string;
  /** "4 Jan", never with a year */
  formatShortDate(time: number): string;
  /** "Fri 15 Jan, 9:00" */
  formatWeekdayDateAndTime(time: number): string;
  /** "Fri 9:00" within the next week, otherwise like `formatDayAndTime` */
  formatUpcomingTime(time: number): string;
  /** "January 2027" */
  formatMonth(time: number): string;
  formatNumber(value: number): string;
  /** "184 KB" or "2.4 MB" */
  formatFileSize(sizeBytes: number): string;
  /** "0:42" or "1:02:05" */
  formatDuration(durationMs: number): string;
  getStartOfWeek(time: number): number;
}

/** Returns the device's own tag for `language`, or else `language` in the device's region. */
export function resolveLocaleTag(
  language: string,
  { languageTags, regionCode }: { languageTags: string[]; regionCode: string | null },
): string {
  const deviceTag = languageTags.find((tag) => tag.startsWith(`${language}-`));
  return deviceTag ?? (regionCode ? `${language}-${regionCode}` : language);
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { localeTag, uses24HourClock, firstWeekday, dayNames, getCurrentTime } = options;
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const timeFormat = new Intl.DateTimeFormat(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle }),
  });
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 1 });
  const getDateFormat = memoize(
    (pattern: DatePattern) => new Intl.DateTimeFormat(localeTag, DATE_PATTERNS[pattern]),
  );

  function countDaysFromToday(time: number): number {
    return dayjs(time).startOf('day').diff(dayjs(getCurrentTime()).startOf('day'), 'day');
  }

  function findDayName(time: number): string | undefined {
    return [dayNames.yesterday, dayNames.today, dayNames.tomorrow][countDaysFromToday(time) + 1];
  }

  function formatPattern(time: number, pattern: 'shortDate' | 'weekdayDate' | 'heading'): string {
    const isCurrentYear = dayjs(time).isSame(getCurrentTime(), 'year');
    return getDateFormat(isCurrentYear ? pattern : `${pattern}WithYear`).format(time);
  }

  function formatDay(time: number): string {
    return findDayName(time) ?? formatPattern(time, 'shortDate');
  }

  function formatDayAndTime(time: number): string {
    return `${formatDay(time)}, ${timeFormat.format(time)}`;
  }

  return {
    localeTag,
    uses24HourClock,
    firstWeekday,
    formatDay,
    formatDayAndTime,
    formatTime: (time) => timeFormat.format(time),
    formatDayHeading: (time) => findDayName(time) ?? formatPattern(time, 'heading'),
    formatDate: (time) => getDateFormat('date').format(time),
    formatShortDate: (time) => getDateFormat('shortDate').format(time),
    formatMonth: (time) => getDateFormat('month').format(time),
    formatNumber: (value) => numberFormat.format(value),

    formatWeekdayDateAndTime: (time) =>
      `${formatPattern(time, 'weekdayDate')}, ${timeFormat.format(time)}`,

    formatUpcomingTime(time) {
      const dayCount = countDaysFromToday(time);
      if (dayCount < 1 || dayCount >= DAYS_PER_WEEK) {
        return formatDayAndTime(time);
      }
      return `${getDateFormat('weekday').format(time)} ${timeFormat.format(time)}`;
    },

    formatFileSize(sizeBytes) {
      if (sizeBytes >= BYTES_PER_MB) {
        return `${numberFormat.format(sizeBytes / BYTES_PER_MB)} MB`;
      }
      return `${numberFormat.format(Math.ceil(sizeBytes / BYTES_PER_KB))} KB`;
    },

    formatDuration(durationMs) {
      const value = dayjs.duration(durationMs);
      return value.format(value.asHours() >= 1 ? 'H:mm:ss' : 'm:ss');
    },

    getStartOfWeek(time) {
      const day = dayjs(time).startOf('day');
      const dayIndex = (day.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
      return day.subtract(dayIndex, 'day').valueOf();
    },
  };
}
