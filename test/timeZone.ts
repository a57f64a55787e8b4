import { runInThisContext } from 'node:vm';

/** Runs the tests of the enclosing `describe` block in the IANA time zone `timeZone`. */
export function setTimeZone(timeZone: string) {
  // Jest gives tests a copy of `process.env`, and only the real one changes the time zone.
  const { env } = runInThisContext('process') as NodeJS.Process;
  const previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => {
    env.TZ = timeZone;
  });
  afterAll(() => {
    env.TZ = previousTimeZone;
  });
}
