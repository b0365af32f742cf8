import { readFile } from 'node:fs/promises';

import type { AppDriver } from './AppDriver';

/** Presses the button `buttonName` and returns the text of the download that it starts. */
export async function downloadBackupText(app: AppDriver, buttonName: RegExp): Promise<string> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Presses the button `buttonName` and answers its file chooser with a file that holds `text`. */
export async function chooseBackupFile(
  app: AppDriver,
  buttonName: RegExp,
  text: string,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  const buffer = Buffer.from(text);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await app.page.getByTestId('sheet').waitFor();
}
