import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useDependencies } from '../contexts/DependenciesContext';
import { FormattersContext } from '../contexts/FormattersContext';
import { ThemeContext } from '../contexts/ThemeContext';
import { TranslationContext } from '../contexts/TranslationContext';
import { useAppSelector } from '../hooks/useAppStore';
import { createI18n } from '../i18n/createI18n';
import { createFormatters } from '../i18n/formatters';
import { resolveLanguage } from '../i18n/languages';
import { selectIsForeground } from '../store/selectors/runtimeSelectors';
import { selectPreferences } from '../store/selectors/userSelectors';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';
import { hasEqualItems } from '../utils/hasEqualItems';

/** Android changes the language without a restart, so the tags are read again on each return to the app. */
const useDeviceLanguageTags = (): string[] => {
  const { deviceLocale } = useDependencies();
  const isForeground = useAppSelector(selectIsForeground);
  const [languageTags, setLanguageTags] = useState(() =>
    deviceLocale.getLanguageTags(),
  );
  useEffect(() => {
    if (isForeground) {
      const currentTags = deviceLocale.getLanguageTags();
      setLanguageTags(previousTags =>
        hasEqualItems(previousTags, currentTags) ? previousTags : currentTags,
      );
    }
  }, [deviceLocale, isForeground]);
  return languageTags;
};

/** Provides the theme, translations and formatters that follow from the reader's preferences. */
export const PreferenceProviders = ({ children }: { children: ReactNode }) => {
  const { deviceLocale, setSystemAppearance } = useDependencies();
  const preferences = useAppSelector(selectPreferences);
  const languageTags = useDeviceLanguageTags();
  const systemScheme = useColorScheme();
  const scheme =
    preferences.appearance === 'system' ? systemScheme : preferences.appearance;
  const language = resolveLanguage(preferences.language, languageTags);

  useLayoutEffect(() => {
    setSystemAppearance(preferences.appearance);
  }, [setSystemAppearance, preferences.appearance]);

  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  const { t } = useTranslation('translation', { i18n, lng: language });
  const translation = useMemo(
    () => ({ t, i18n, language }),
    [t, i18n, language],
  );
  const formatters = useMemo(
    () => createFormatters(t, language, deviceLocale.uses24HourClock()),
    [t, language, deviceLocale],
  );

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <TranslationContext value={translation}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </TranslationContext>
    </ThemeContext>
  );
};
