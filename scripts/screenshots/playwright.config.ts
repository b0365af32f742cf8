import { defineConfig } from '@playwright/test';

import { baseConfig } from '../../test/e2e/baseConfig';

const LIGHT_ENGLISH = { colorScheme: 'light', locale: 'en-US', deviceScaleFactor: 2 } as const;
const DARK_CHINESE = { colorScheme: 'dark', locale: 'zh-CN', deviceScaleFactor: 2 } as const;
const SMALL_VIEWPORT = { width: 320, height: 568 };

export default defineConfig({
  ...baseConfig,
  testMatch: '*.scenes.ts',
  projects: [
    { name: 'en-390', use: LIGHT_ENGLISH },
    { name: 'zh-390', use: DARK_CHINESE },
    { name: 'en-320', use: { ...LIGHT_ENGLISH, viewport: SMALL_VIEWPORT } },
    { name: 'zh-320', use: { ...DARK_CHINESE, viewport: SMALL_VIEWPORT } },
  ],
});
