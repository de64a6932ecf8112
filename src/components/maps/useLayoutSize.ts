import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../types/mapView.types';
import { hasEqualFields } from '../../utils/collections';

const toSize = ({ width, height }: Size): Size => ({ width, height });

/** Tracks the size of a view. Until the first layout it is the size of the window. */
export const useLayoutSize = () => {
  const [size, setSize] = useState(() => toSize(Dimensions.get('window')));

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen has an empty layout.
    if (
      layout.width > 0 &&
      layout.height > 0 &&
      !hasEqualFields(size, layout)
    ) {
      setSize(toSize(layout));
    }
  };

  return { size, handleLayout };
};
