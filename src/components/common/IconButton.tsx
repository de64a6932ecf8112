import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { IconName } from '../../theme/symbols';
import type { ColorName } from '../../theme/themes';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress(): void;
}

export const IconButton = ({
  icon,
  label,
  color = 'text',
  size = 24,
  isDisabled,
  isRepeatable,
  onPress,
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    isRepeatable={isRepeatable}
    onPress={onPress}
    style={styles.button}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
