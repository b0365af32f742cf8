import { readFile } from 'node:fs/promises';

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

  /** Presses `buttonName`, and answers its file chooser. The type follows from `fileName`. */
  async chooseFile(buttonName: Name, fileName: string, content: string | Buffer): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles({ name: fileName, mimeType: '', buffer: Buffer.from(content) });
  }

  /** Presses `buttonName`, and returns the content of the first download that it starts. */
  async downloadFile(buttonName: Name): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return readFile(await download.path(), 'utf8');
  }

  async writeClipboard(text: string): Promise<void> {
    await this.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await this.page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  }
}
