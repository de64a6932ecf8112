import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { useIsCompactLayout } from '../../../components/common/useIsCompactLayout';
import { LocationTile } from '../../../components/locations/LocationTile';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import { useLocationFormatters } from '../../../hooks/useLocationFormatters';
import { spacing } from '../../../theme/metrics';
import type { Theme } from '../../../theme/themes';
import { textStyles } from '../../../theme/typography';
import type { WatchedLocation } from '../../../types/location.types';
import { useRowDrag, type RowDragOptions } from './useRowDrag';

const MAX_FONT_SCALE = 1.5;
const TEXT_HEIGHT =
  textStyles.headline.lineHeight + textStyles.caption.lineHeight;
// Dragging needs rows of one height, so a long text shrinks instead of wrapping.
const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
};

export const computeRowHeight = (fontScale: number): number =>
  Math.ceil(TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE)) + 28;

interface EditorRowProps extends RowDragOptions {
  location: WatchedLocation;
  isMovable: boolean;
  onEdit(location: WatchedLocation): void;
  onRemove(location: WatchedLocation): void;
  onHandlePress(location: WatchedLocation): void;
}

export const EditorRow = memo(
  ({
    location,
    isMovable,
    onEdit,
    onRemove,
    onHandlePress,
    ...dragOptions
  }: EditorRowProps) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const isCompact = useIsCompactLayout();
    const { formatLocationLabel, formatQualifiedName } =
      useLocationFormatters();
    const { gesture, positionStyle } = useRowDrag(location.id, dragOptions);
    const name = formatQualifiedName(location);
    const { alertLevel } = location;
    const hasAlerts = alertLevel !== 'off';

    return (
      <Animated.View
        style={[styles.row, { height: dragOptions.height }, positionStyle]}
      >
        <Touchable
          accessibilityHint={t('watchlist.editor.editHint')}
          onPress={() => onEdit(location)}
          style={styles.link}
        >
          {!isCompact && <LocationTile location={location} />}
          <View style={styles.text}>
            <AppText variant="headline" weight="medium" {...SINGLE_LINE_PROPS}>
              {formatLocationLabel(location)}
            </AppText>
            <View style={styles.alertLine}>
              <Icon
                name={hasAlerts ? 'bell-ring' : 'bell-off-outline'}
                size={13}
                color={hasAlerts ? 'accent' : 'secondaryText'}
              />
              <AppText
                variant="caption"
                color="secondaryText"
                style={styles.text}
                {...SINGLE_LINE_PROPS}
              >
                {hasAlerts
                  ? t(`alerts.levels.${alertLevel}`)
                  : t('alerts.options.noAlerts')}
              </AppText>
            </View>
          </View>
        </Touchable>
        <IconButton
          icon="trash-can-outline"
          label={t('watchlist.editor.remove', { name })}
          color="secondaryText"
          size={20}
          onPress={() => onRemove(location)}
        />
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <IconButton
              icon="drag-horizontal-variant"
              label={t('watchlist.editor.move', { name })}
              color="secondaryText"
              isDisabled={!isMovable}
              onPress={() => onHandlePress(location)}
            />
          </View>
        </GestureDetector>
      </Animated.View>
    );
  },
);

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    link: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'stretch',
      gap: spacing.md,
      paddingLeft: spacing.lg,
    },
    text: { flex: 1 },
    alertLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
