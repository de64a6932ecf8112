import { Appearance } from 'react-native';
import type { Dependencies } from '../types/dependencies.types';

export const setSystemAppearance: Dependencies['setSystemAppearance'] =
  appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
