import { createContext, useContext } from 'react';
import { LIGHT_THEME, type Theme } from '../theme/themes';
import { memoizeByObject } from '../utils/memoizeByObject';

export const ThemeContext = createContext(LIGHT_THEME);

export const useAppTheme = (): Theme => useContext(ThemeContext);

const getMemoizedFactory = memoizeByObject(
  (createStyles: (theme: Theme) => unknown) => memoizeByObject(createStyles),
);

/** Calls `createStyles`, a module-level function, once for each theme. */
export const useThemedStyles = <Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles => getMemoizedFactory(createStyles)(useAppTheme()) as Styles;
