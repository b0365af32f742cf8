import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './findChromium';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const STATIC_BUILD_URL = 'http://localhost:8090';

/** Serves a static build of the preview, unless PREVIEW_URL names a running one. */
export const baseConfig: PlaywrightTestConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'output/playwright'),
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? STATIC_BUILD_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npx expo export dev --platform web && npx expo serve dev/dist --port 8090',
        cwd: ROOT_DIRECTORY,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        url: STATIC_BUILD_URL,
        timeout: 900_000,
      },
};
