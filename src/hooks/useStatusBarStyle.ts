import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { useAppTheme } from '../contexts/ThemeContext';

/** Sets the style on the enclosing stack screen, since `StatusBar.setBarStyle` has no effect with the iOS 27 SDK. */
export const useStatusBarStyle = (isHero = false): void => {
  const navigation = useContext(NavigationContext);
  const statusBarStyle = useAppTheme().isDark || isHero ? 'light' : 'dark';

  useLayoutEffect(() => {
    // The tabs share one stack screen, so the focused tab decides.
    const stackNavigation = navigation?.getParent() ?? navigation;
    const applyStyle = () => stackNavigation?.setOptions({ statusBarStyle });
    if (navigation?.isFocused()) {
      applyStyle();
    }
    return navigation?.addListener('focus', applyStyle);
  }, [navigation, statusBarStyle]);
};
