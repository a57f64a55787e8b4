import { defineConfig } from '@playwright/test';

import { findChromium } from './test/browser/findChromium';
import type { PreviewOptions } from './test/browser/fixtures';
import { PHONE, VARIANTS } from './test/browser/variants';

export default defineConfig<PreviewOptions>({
  testDir: 'test/browser',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // `npm test` and `npm run screenshots` start the preview and set this variable.
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 15_000,
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts', use: PHONE },
    ...Object.entries(VARIANTS).map(([name, variant]) => ({
      name: `screenshots-${name}`,
      testMatch: '*.scenes.ts',
      use: { ...variant, variantName: name, deviceScaleFactor: 2 },
    })),
  ],
});
