import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True if a line holds little text, because the phone is narrow or the text is large. */
export const useIsCompactLayout = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
