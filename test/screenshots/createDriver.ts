import type { Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/types/user.types';

const ANIMATION_TIME_MS = 700;

/** Operates the app by translation key, so that one flow runs in any language. */
export const createDriver = (
  page: Page,
  language: Language,
  outputDirectory: string,
) => {
  const { t } = createI18n(language);

  const pressLabel = async (name: string | RegExp, role = 'button') => {
    await page.getByRole(role, { name }).first().click();
    await page.waitForTimeout(ANIMATION_TIME_MS);
  };

  const takeScreenshot = async (name: string) => {
    await page.waitForTimeout(ANIMATION_TIME_MS);
    await page.screenshot({ path: `${outputDirectory}/${name}.png` });
  };

  return {
    page,
    t,
    pressLabel,
    takeScreenshot,
    pressKey: (key: string, role = 'button') =>
      pressLabel(new RegExp(`^${t(key)}`), role),
    openTab: (name: string) => pressLabel(t(`common.tabs.${name}`), 'tab'),
    goBack: () => pressLabel(new RegExp(`^${t('common.back')}$`)),
    fillField: (key: string, text: string) =>
      page
        .getByRole('textbox', { name: t(key) })
        .or(page.getByRole('searchbox', { name: t(key) }))
        .fill(text),
    /** Takes a screenshot of a scrolling screen in a viewport of `height`. */
    takeTallScreenshot: async (name: string, height: number) => {
      const viewport = page.viewportSize();
      await page.setViewportSize({ ...viewport, height });
      await takeScreenshot(name);
      await page.setViewportSize(viewport);
    },
  };
};

export type Driver = ReturnType<typeof createDriver>;

/** A sequence of interactions and screenshots, which runs once in each of `scenarios`. */
export type Flow = [
  name: string,
  runFlow: (app: Driver, scenario: string) => Promise<void>,
  scenarios: string[],
];
