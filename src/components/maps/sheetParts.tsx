import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

// The library's own background, handle and backdrop have English accessibility labels.

const SheetBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useThemedStyles(createStyles).background]} />
);

const SheetHandle = () => <View style={useThemedStyles(createStyles).handle} />;

export const SHEET_PROPS = {
  // An accessible sheet would be one element for VoiceOver, which hides its controls.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  enablePanDownToClose: true,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};

export const SheetBackdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
    accessibilityHint=""
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.35}
  />
);

export const SheetCloseButton = ({ onClose }: { onClose(): void }) => {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      size={22}
      color="secondaryText"
      label={t('common.close')}
      onPress={onClose}
    />
  );
};

/** The props of every sheet that shows a selection. */
export interface SheetProps {
  maxHeight: number;
  onHeightChange(height: number): void;
  onClose(): void;
}

export const SheetFooter = ({ children }: { children: ReactNode }) => (
  <View style={useThemedStyles(createStyles).footer}>{children}</View>
);

export interface SheetHeaderProps {
  title: string;
  /** A string is set as a caption. */
  subtitle?: ReactNode;
  /** A control before the close button. */
  action?: ReactNode;
  /** A control below the title. */
  toolbar?: ReactNode;
  onClose(): void;
}

export const SheetHeader = ({
  title,
  subtitle,
  action,
  toolbar,
  onClose,
}: SheetHeaderProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.content}>
          <View style={styles.text}>
            <AppText
              variant="section"
              role="heading"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {title}
            </AppText>
            {typeof subtitle === 'string' ? (
              <AppText variant="caption" color="secondaryText">
                {subtitle}
              </AppText>
            ) : (
              subtitle
            )}
          </View>
          {action}
        </View>
        <SheetCloseButton onClose={onClose} />
      </View>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
    </View>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
      boxShadow: `0 -1px 0 ${colors.border}, ${shadows.floating}`,
      pointerEvents: 'none',
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: spacing.sm,
      marginBottom: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.switchTrack,
      opacity: 0.6,
    },
    header: {
      flexDirection: 'row',
      paddingBottom: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    toolbar: { backgroundColor: colors.control },
    footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-start',
      columnGap: spacing.sm,
    },
    text: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 130,
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
    },
  });
