import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useAppTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme/metrics';
import type { IconName } from '../../theme/symbols';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface SwipeableRowProps {
  actions: readonly SwipeAction[];
  /** Must contain no button. */
  children: ReactNode;
  /** A button beside `children`, which moves with the row. */
  trailing?: ReactNode;
  onPress(): void;
}

const ActionButton = ({ label, icon, isDestructive, onPress }: SwipeAction) => {
  const { colors } = useAppTheme();
  const backgroundColor = isDestructive ? colors.danger : colors.accent;
  const color = isDestructive ? 'onDanger' : 'onAccent';
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <AppText
        variant="caption"
        weight="semiBold"
        color={color}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

interface ActionPanelProps {
  progress: SharedValue<number>;
  isOpen: boolean;
  children: ReactNode;
}

const ActionPanel = ({ progress, isOpen, children }: ActionPanelProps) => {
  // Behind a closed row, the buttons would show at its antialiased corners.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[styles.actions, visibilityStyle]}
    >
      {children}
    </Animated.View>
  );
};

/** A button that reveals `actions` on a swipe to the left. */
export const SwipeableRow = ({
  actions,
  children,
  trailing,
  onPress,
}: SwipeableRowProps) => {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  const renderActions = (
    progress: SharedValue<number>,
    _translation: SharedValue<number>,
    swipeable: SwipeableMethods,
  ) => (
    <ActionPanel progress={progress} isOpen={isOpen}>
      {actions.map(action => (
        <ActionButton
          key={action.label}
          {...action}
          onPress={() => {
            swipeable.close();
            action.onPress();
          }}
        />
      ))}
    </ActionPanel>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderActions}
      childrenContainerStyle={[styles.row, { backgroundColor: colors.surface }]}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {/* Unlike a Pressable, a RectButton is canceled by the swipe gesture. */}
      <RectButton
        accessible
        accessibilityRole="button"
        underlayColor={colors.text}
        onPress={onPress}
        style={styles.button}
      >
        {children}
      </RectButton>
      {trailing}
    </ReanimatedSwipeable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1 },
  actions: { flexDirection: 'row' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 76,
    paddingHorizontal: spacing.sm,
  },
});
