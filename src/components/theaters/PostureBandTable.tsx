import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { getPostureBand, POSTURES } from '../../domain/theaters/posture';
import { radius, spacing } from '../../theme/metrics';
import { POSTURE_HUES } from '../../theme/symbols';
import { AppText } from '../common/AppText';

export const PostureBandTable = () => {
  const { t } = useTranslation();
  const { hues } = useAppTheme();
  return (
    <View style={styles.table}>
      {POSTURES.map(posture => {
        const { minScore, maxScore } = getPostureBand(posture);
        const hue = POSTURE_HUES[posture];
        return (
          <View
            key={posture}
            accessible
            style={[styles.row, { backgroundColor: hues[hue].tint }]}
          >
            <AppText variant="label" color={hue}>
              {t(`common.postures.${posture}`)}
            </AppText>
            <AppText
              variant="secondary"
              weight="semiBold"
              color={hue}
              isNumeric
            >
              {`${minScore}–${maxScore}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  table: { gap: 2, borderRadius: radius.control, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
