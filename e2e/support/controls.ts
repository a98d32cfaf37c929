import type { Locator, Page } from '@playwright/test';

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
