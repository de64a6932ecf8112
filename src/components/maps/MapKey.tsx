import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { getMarkerColors } from '../../theme/mapColors';
import { radius, spacing } from '../../theme/metrics';
import type { Severity } from '../../types/event.types';
import { AppText } from '../common/AppText';

const KeyEntry = ({ severity, text }: { severity: Severity; text: string }) => {
  const { fill, ring } = getMarkerColors(useAppTheme(), 'red', severity, false);
  return (
    <View style={styles.entry}>
      <View
        style={[styles.swatch, { backgroundColor: fill, borderColor: ring }]}
      />
      <AppText variant="caption" color="secondaryText">
        {text}
      </AppText>
    </View>
  );
};

/** Explains the colors of markers and the counts on countries. */
export const MapKey = ({ caveat }: { caveat: string | null }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.key}>
      <KeyEntry severity={5} text={t('map.key.severity', { value: 5 })} />
      <KeyEntry severity={4} text={t('map.key.severity', { value: 4 })} />
      <KeyEntry severity={3} text={t('map.key.lessSerious')} />
      {[t('map.key.note'), caveat].filter(Boolean).map(note => (
        <AppText
          key={note}
          variant="caption"
          color="secondaryText"
          style={styles.note}
        >
          {note}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: {
    width: 15,
    height: 15,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  note: { width: '100%' },
});
