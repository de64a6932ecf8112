import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radius } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, where no view encloses all rows. */
export const CardSegment = ({
  isFirst,
  isLast,
  children,
}: CardSegmentProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {children}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    segment: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderTopWidth: 0,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
