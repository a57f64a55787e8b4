import { createFormatter, resolveLocaleTag, type FormatterOptions } from './formatter';

function getLocalTime(dateAndTime: string): number {
  return new Date(dateAndTime).getTime();
}

const WEDNESDAY = getLocalTime('2027-01-06T00:10');

function buildFormatter(overrides: Partial<FormatterOptions> = {}) {
  return createFormatter({
    localeTag: 'en-GB',
    uses24HourClock: true,
    firstWeekday: 1,
    dayNames: { yesterday: 'Yesterday', today: 'Today', tomorrow: 'Tomorrow' },
    getCurrentTime: () => WEDNESDAY,
    ...overrides,
  });
}

test.each([
  ['2027-01-06T23:59', 'Today'],
  ['2027-01-05T23:59', 'Yesterday'],
  ['2027-01-07T00:00', 'Tomorrow'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('formats the day of %s as "%s"', (dateAndTime, expectedText) => {
  expect(buildFormatter().formatDay(getLocalTime(dateAndTime))).toBe(expectedText);
});

test.each([
  ['en-US', true, /^17:45$/],
  ['en-GB', false, /^5:45\spm$/],
  ['en-US', null, /^5:45\sPM$/],
])('formats a time in %s with uses24HourClock %s', (localeTag, uses24HourClock, expectedText) => {
  const formatter = buildFormatter({ localeTag, uses24HourClock });

  expect(formatter.formatTime(getLocalTime('2027-01-06T17:45'))).toMatch(expectedText);
});

test.each([
  ['2027-01-08T19:00', 'Fri 19:00'],
  ['2027-01-13T19:00', '13 Jan, 19:00'],
])('formats the upcoming time %s as "%s"', (dateAndTime, expectedText) => {
  expect(buildFormatter().formatUpcomingTime(getLocalTime(dateAndTime))).toBe(expectedText);
});

test.each([
  [1, '2027-01-04T00:00'],
  [0, '2027-01-03T00:00'],
  [6, '2027-01-02T00:00'],
])('starts a week with firstWeekday %d at %s', (firstWeekday, expectedStart) => {
  const formatter = buildFormatter({ firstWeekday });

  expect(formatter.getStartOfWeek(WEDNESDAY)).toBe(getLocalTime(expectedStart));
});

test.each([
  [1, '1 KB'],
  [188_416, '184 KB'],
  [2_516_582, '2,4 MB'],
])('formats %d bytes in German as "%s"', (sizeBytes, expectedText) => {
  expect(buildFormatter({ localeTag: 'de-DE' }).formatFileSize(sizeBytes)).toBe(expectedText);
});

test.each([
  [42_900, '0:42'],
  [3_725_000, '1:02:05'],
])('formats a duration of %d ms as "%s"', (durationMs, expectedText) => {
  expect(buildFormatter().formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  ['en', 'en-GB'],
  ['de', 'de-CH'],
])('resolves the language %s on a Swiss device to %s', (language, expectedTag) => {
  const deviceLocale = { languageTags: ['fr-CH', 'en-GB'], regionCode: 'CH' };

  expect(resolveLocaleTag(language, deviceLocale)).toBe(expectedTag);
});
