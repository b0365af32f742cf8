import { defineScene } from './scene';

defineScene('startup errors', async ({ app, captureScreen }) => {
  await app.openApp('database=unreadable');
  await captureScreen('startup-unreadable');
  await app.openApp('database=newer');
  await captureScreen('startup-newer-version');
});
