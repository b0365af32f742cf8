import type { AppDriver } from './AppDriver';

/** Presses the button that opens the image picker, and chooses a PNG file with `content`. */
export async function pickImage(
  app: AppDriver,
  buttonName: string,
  content: Buffer,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles({ name: 'image.png', mimeType: 'image/png', buffer: content });
}
