import type { Locator, Page } from '@playwright/test';

import type { TabParams } from '../../src/navigation/types';

type Name = string | RegExp;
type Role = 'button' | 'radio' | 'menuitem' | 'checkbox' | 'switch' | 'heading';

const STARTUP_TIMEOUT_MS = 120_000;

/** Operates the preview through roles and labels. Screens below the top one are ignored. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Opens the preview with a query string such as "scenario=demo". */
  async openApp(query = ''): Promise<void> {
    await this.page.goto(`/?${query}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
  }

  getByRole(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).first();
  }

  getByText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getByLabel(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).first();
  }

  pressByRole(role: Role, name: Name): Promise<void> {
    return this.getByRole(role, name).click();
  }

  pressButton(name: Name): Promise<void> {
    return this.pressByRole('button', name);
  }

  pressButtonIn(container: 'dialog' | 'sheet', name: Name): Promise<void> {
    return this.page.getByTestId(container).getByRole('button', { name, exact: true }).click();
  }

  openTab(tab: keyof TabParams): Promise<void> {
    return this.page.getByTestId(`tab-${tab}`).click();
  }

  enterText(label: Name, text: string): Promise<void> {
    return this.getByLabel(label).fill(text);
  }
}
