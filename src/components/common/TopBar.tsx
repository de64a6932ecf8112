import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { AppText } from './AppText';

interface TopBarProps {
  title: string;
  leading: ReactNode;
  /** At most two icon buttons. */
  actions?: ReactNode;
  isHero?: boolean;
  /** Controls below the title. */
  children?: ReactNode;
}

export const TopBar = ({
  title,
  leading,
  actions,
  isHero,
  children,
}: TopBarProps) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sideStyle = actions ? styles.wideSide : styles.narrowSide;
  return (
    <View
      style={[
        isHero ? styles.heroBar : styles.surfaceBar,
        { paddingTop: insets.top },
      ]}
    >
      <View style={styles.row}>
        <View style={sideStyle}>{leading}</View>
        <AppText
          variant="section"
          role="heading"
          aria-hidden={title === ''}
          color={isHero ? 'onHero' : 'text'}
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[sideStyle, styles.actions]}>{actions}</View>
      </View>
      {children}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    heroBar: { backgroundColor: colors.hero },
    surfaceBar: {
      backgroundColor: colors.surface,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 52,
      paddingHorizontal: 6,
    },
    narrowSide: { width: MIN_TOUCH_SIZE },
    wideSide: { minWidth: 2 * MIN_TOUCH_SIZE },
    actions: { flexDirection: 'row', justifyContent: 'flex-end' },
    title: { flex: 1, fontSize: 17, lineHeight: 21 },
  });
