import type { Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/types/user.types';

const ANIMATION_TIME_MS = 700;

/** Operates the app by translation key, so that one tour runs in any language. */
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

  const capture = async (name: string) => {
    await page.waitForTimeout(ANIMATION_TIME_MS);
    await page.screenshot({ path: `${outputDirectory}/${name}.png` });
  };

  return {
    page,
    t,
    pressLabel,
    capture,
    pressKey: (key: string, role = 'button') =>
      pressLabel(new RegExp(`^${t(key)}`), role),
    openTab: (name: string) => pressLabel(t(`common.tabs.${name}`), 'tab'),
    goBack: () => pressLabel(new RegExp(`^${t('common.back')}$`)),
    fillField: (key: string, text: string) =>
      page
        .getByRole('textbox', { name: t(key) })
        .or(page.getByRole('searchbox', { name: t(key) }))
        .fill(text),
    /** Captures a scrolling screen in a viewport of `height`. */
    captureTall: async (name: string, height: number) => {
      const viewport = page.viewportSize();
      await page.setViewportSize({ ...viewport, height });
      await capture(name);
      await page.setViewportSize(viewport);
    },
  };
};

export type Driver = ReturnType<typeof createDriver>;
