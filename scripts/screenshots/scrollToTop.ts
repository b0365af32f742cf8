import type { Locator } from '@playwright/test';

/** Scrolls until `locator` is at the top of its scroll view. */
export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
