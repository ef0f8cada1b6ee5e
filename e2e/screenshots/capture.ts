import { createInstance } from 'i18next';

import type { Scene } from './scene';
import { SCENES_BY_FEATURE } from './scenes';
import { en } from '../../lib/i18n/locales/en';
import { fr } from '../../lib/i18n/locales/fr';
import { tr } from '../../lib/i18n/locales/tr';
import { openApp } from '../support/phone';
import { expect, test } from '../support/test';
import { TestUser } from '../support/test-user';

const SETTLE_MS = 900;
const MAIN_CURRENCIES = { en: 'USD', fr: 'EUR', tr: 'TRY' };
const BROWSER_LOCALES = { en: 'en-US', fr: 'fr-FR', tr: 'tr-TR' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

const variants = (['en', 'fr', 'tr'] as const)
  .flatMap((locale) =>
    (['light', 'dark'] as const).flatMap((colorScheme) =>
      VIEWPORTS.map((viewport) => ({
        name: `${locale}-${colorScheme}-${viewport.width}`,
        locale,
        colorScheme,
        viewport,
      })),
    ),
  )
  .filter(({ name }) => process.env.SCREENSHOT_VARIANTS?.split(',').includes(name) ?? true);

const demoUsersByLocale = new Map<string, TestUser>();

async function getSceneUser(scene: Scene, locale: 'en' | 'fr' | 'tr') {
  if (scene.user !== 'demo') {
    return TestUser.createOnboarded({ locale, mainCurrency: MAIN_CURRENCIES[locale] });
  }
  const user = demoUsersByLocale.get(locale) ?? (await TestUser.createDemo(locale));
  demoUsersByLocale.set(locale, user);
  return user;
}

function captureFeature(
  feature: string,
  scenes: Scene[],
  { name, locale }: (typeof variants)[number],
) {
  for (const scene of scenes) {
    test(`${feature}/${scene.name}`, async ({ page }) => {
      const t = await createInstance().init({
        resources: { en, fr, tr },
        lng: locale,
        showSupportNotice: false,
        interpolation: { escapeValue: false },
      });
      const context = { page, locale, t, user: await getSceneUser(scene, locale) };
      await scene.prepare?.(context);
      await openApp(page, scene.user === 'none' ? undefined : context.user);
      await expect(page.getByRole('button').first()).toBeVisible();
      await page.waitForLoadState('networkidle');
      await expect(page.getByText(t('sync:download.title'))).toHaveCount(0);
      await scene.show(context);
      if (!scene.name.includes('loading')) {
        await expect(page.getByLabel(t('common:loading'), { exact: true })).toHaveCount(0);
      }
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `screenshots/${name}/${feature}-${scene.name}.png` });
    });
  }
}

for (const variant of variants) {
  test.describe(variant.name, () => {
    test.use({
      locale: BROWSER_LOCALES[variant.locale],
      colorScheme: variant.colorScheme,
      viewport: variant.viewport,
      deviceScaleFactor: 2,
    });
    for (const [feature, scenes] of Object.entries(SCENES_BY_FEATURE)) {
      captureFeature(feature, scenes, variant);
    }
  });
}
