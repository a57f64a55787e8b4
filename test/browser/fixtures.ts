import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import type { Catalog, Language } from '@/constants/strings/catalog';
import type { AppContextValue } from '@/hooks/useAppContext';
import type { Services } from '@/services/services';
import type { PreviewSetup } from '@dev/preview/previewSetup';

import { PHONE, type SafeAreaInsets } from './variants';

export interface PreviewOptions {
  insets: SafeAreaInsets;
  fontScale: number | undefined;
  variantName: string;
}

export interface OpenOptions extends PreviewSetup {
  url?: string;
  /** An arrow function that runs in the page, so it cannot use variables of the test file. */
  beforeStart?: (services: Services) => unknown;
  /** Matches the console errors that the test causes on purpose. Any other one fails it. */
  expectedError?: RegExp;
}

/** Drives the browser preview. */
export class Preview {
  expectedError: RegExp | undefined;

  constructor(
    private readonly page: Page,
    private readonly language: Language,
    private readonly fontScale?: number,
  ) {}

  async open({ url = '/', beforeStart, expectedError, ...setup }: OpenOptions = {}) {
    this.expectedError = expectedError;
    await this.page.addInitScript(
      `globalThis.previewSetup = ${JSON.stringify({ fontScale: this.fontScale, ...setup })};
       globalThis.beforePreviewStart = ${beforeStart};`,
    );
    await this.page.goto(url);
    await this.page.waitForFunction(
      () =>
        globalThis.previewApp && previewApp.stores.notebookStore.getState().status !== 'loading',
    );
  }

  /** Runs `callback` in the page. Values from the test file reach it only through `argument`. */
  async evaluate<Result, Argument = undefined>(
    callback: (app: AppContextValue, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const app = await this.page.evaluateHandle(() => previewApp);
    return await app.evaluate<Result, unknown>(callback as never, argument);
  }

  /** Returns the strings of `catalog` in the language that the page shows. */
  getStrings<Strings>(catalog: Catalog<Strings>): Strings {
    return catalog[this.language];
  }

  async expectNoAccessibilityViolations() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa'])
      .disableRules(BROWSER_ONLY_RULES)
      .setLegacyMode()
      .analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html.slice(0, 200)}`),
    );
    expect.soft(descriptions, 'accessibility violations').toEqual([]);
  }
}

/** Rules about the HTML document and keyboard scrolling, which a phone app does not have. */
const BROWSER_ONLY_RULES = ['document-title', 'html-has-lang', 'scrollable-region-focusable'];

export const test = base.extend<PreviewOptions & { preview: Preview }>({
  insets: [PHONE.insets, { option: true }],
  fontScale: [undefined, { option: true }],
  variantName: ['light', { option: true }],

  async preview({ page, insets, fontScale, locale }, provide) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        pageErrors.push(message.text());
      }
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    const preview = new Preview(page, locale?.startsWith('de') ? 'de' : 'en', fontScale);

    await provide(preview);

    const unexpectedErrors = pageErrors.filter((error) => !preview.expectedError?.test(error));
    expect(unexpectedErrors, 'errors in the page').toEqual([]);
  },
});

export { expect };
