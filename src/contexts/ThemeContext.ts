import { createContext, useContext } from 'react';
import { LIGHT_THEME, type Theme } from '../theme/themes';

export const ThemeContext = createContext(LIGHT_THEME);

export const useAppTheme = (): Theme => useContext(ThemeContext);

/** Style sheets, keyed by the function that created them. */
const lightStyleCache = new Map<unknown, unknown>();
const darkStyleCache = new Map<unknown, unknown>();

/** Calls `createStyles`, a module-level function, once for each theme. */
export const useThemedStyles = <Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles => {
  const theme = useAppTheme();
  const styleCache = theme.isDark ? darkStyleCache : lightStyleCache;
  if (!styleCache.has(createStyles)) {
    styleCache.set(createStyles, createStyles(theme));
  }
  return styleCache.get(createStyles) as Styles;
};
