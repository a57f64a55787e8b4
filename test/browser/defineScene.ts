import type { Page } from '@playwright/test';

import { test, type OpenOptions, type Preview } from './fixtures';

/** A Wednesday afternoon. Scenes show the same dates on every run. */
export const SCENE_TIME = Date.UTC(2027, 0, 6, 15, 30);

const QUIET_PERIOD_MS = 300;
const SETTLE_TIMEOUT_MS = 2_000;

interface SceneContext {
  page: Page;
  preview: Preview;
  /** Saves an additional screenshot of the current state as `name`. */
  capture(name: string): Promise<void>;
}

/** Resolves when the DOM stops changing, or after a timeout if an animation never ends. */
async function waitForStableDom(page: Page) {
  await page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      await document.fonts.ready;
      await new Promise((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        setTimeout(resolve, timeoutMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      });
    },
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}

/**
 * Opens the preview with `options`, runs `arrange`, and saves `screenshots/<variant>/<name>.png`.
 * The scene fails on an accessibility violation or a console error.
 */
export function defineScene(
  name: string,
  options: OpenOptions,
  arrange?: (context: SceneContext) => Promise<unknown>,
) {
  test(name, async ({ page, preview, variantName }) => {
    async function capture(screenshotName: string) {
      // A phone has no pointer that hovers.
      await page.mouse.move(0, 0);
      await waitForStableDom(page);
      const path = `screenshots/${variantName}/${screenshotName}.png`;
      await page.screenshot({ path, animations: 'disabled' });
      await preview.expectNoAccessibilityViolations();
    }

    await preview.open({ startTime: SCENE_TIME, ...options });
    await arrange?.({ page, preview, capture });
    await capture(name);
  });
}
