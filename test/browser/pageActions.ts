import type { Page } from '@playwright/test';

// Screens below the top one stay in the DOM, so each action takes the last match.

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}
