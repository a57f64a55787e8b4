const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})/;
/** Only dots mark a day-first date. With slashes, 01/02/2027 has two readings. */
const DAY_FIRST_DATE = /^(\d{1,2})\.(\d{1,2})\.(\d{4})/;
const SHORTEST_MONTH_DAYS = 28;
const TIME =
  /^(?:[T ]+(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,](\d+))?)?)? ?(?:Z|UTC|([+-]\d{2}):?(\d{2})?)?$/i;

/** `Date.parse` moves a day past the end of its month into the next month. `month` is 1-based. */
function isDayInMonth(year: number, month: number, day: number): boolean {
  return day <= SHORTEST_MONTH_DAYS || day <= new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/**
 * Reads ISO 8601, and the unambiguous forms in which spreadsheets save it again. A time without a
 * zone is UTC, as in the export. Returns null for any other text.
 */
export function parseTimestamp(text: string): number | null {
  const yearFirstText = text.trim().replace(DAY_FIRST_DATE, '$3-$2-$1');
  const date = YEAR_FIRST_DATE.exec(yearFirstText);
  const time = date && TIME.exec(yearFirstText.slice(date[0].length));
  if (!date || !time) {
    return null;
  }
  const [, year, month = '', day = ''] = date;
  const [, hour = '0', minute = '00', second = '00', fraction = '', zoneHours, zoneMinutes] = time;
  const zone = zoneHours === undefined ? 'Z' : `${zoneHours}:${zoneMinutes ?? '00'}`;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const timestamp = Date.parse(
    `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` +
      `T${hour.padStart(2, '0')}:${minute}:${second}.${milliseconds}${zone}`,
  );
  const isValid =
    !Number.isNaN(timestamp) && isDayInMonth(Number(year), Number(month), Number(day));
  return isValid ? timestamp : null;
}
