import type { AppDriver } from './AppDriver';

/** Puts `text` on the clipboard, and presses the button `label`. */
export async function pasteText(app: AppDriver, label: string, text: string): Promise<void> {
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await app.pressButton(label);
}

/** Presses the button `label`, and answers its file chooser with `content`. */
export async function pickFile(
  app: AppDriver,
  label: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(label);
  const file = { name: 'film.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
