import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useAppTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../theme/symbols';
import { resolveColor, type ColorName } from '../../theme/themes';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

export const Icon = ({
  name,
  size = 20,
  color = 'secondaryText',
  label,
}: IconProps) => {
  const theme = useAppTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={resolveColor(theme, color)}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
    />
  );
};
