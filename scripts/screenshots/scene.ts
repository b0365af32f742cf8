import path from 'node:path';

import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n';
import { ROOT_DIRECTORY } from '../../test/e2e/baseConfig';
import { test } from '../../test/e2e/fixtures';

const ANIMATION_DURATION_MS = 500;

interface SceneFixtures {
  /** Translates into the language of the current variant. */
  t: TFunction;
  /** Writes output/screenshots/<variant>/<name>.png. */
  captureScreen: (name: string) => Promise<void>;
}

export const defineScene = test.extend<SceneFixtures>({
  t: ({ locale }, runScene) => runScene(i18n.getFixedT(locale === 'zh-CN' ? 'zh' : 'en')),
  captureScreen: ({ page }, runScene, { project }) =>
    runScene(async (name) => {
      // A phone has no pointer, so nothing may show a hover state.
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'output/screenshots', project.name, `${name}.png`),
      });
    }),
});
