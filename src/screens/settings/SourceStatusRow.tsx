import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { SourceBadge } from '../../components/settings/SourceBadge';
import { getSourceSymbol } from '../../components/settings/sourceSymbols';
import { useSourceDescription } from '../../hooks/useSourceDescription';
import { spacing } from '../../theme/metrics';
import type { SourceSummary } from '../../types/sourceSummary.types';

/** Keeps a row's height constant while a spinner replaces its badge. */
const BADGE_HEIGHT = 22;

interface SourceStatusRowProps {
  title: string;
  source: SourceSummary;
}

/** The badge shares the title's line, which leaves the full width to the description. */
export const SourceStatusRow = ({ title, source }: SourceStatusRowProps) => {
  const description = useSourceDescription(source);
  return (
    <View style={styles.row}>
      <IconTile {...getSourceSymbol(source)} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText variant="headline" weight="medium" style={styles.title}>
            {title}
          </AppText>
          <SourceBadge source={source} />
        </View>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: BADGE_HEIGHT,
    marginBottom: 1,
  },
  title: { maxWidth: '100%' },
});
