import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { LogEntry } from '../../types/sourceStatus.types';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

interface LogEntryRowProps {
  entry: LogEntry;
  timeLabel: string;
  scopeName?: string;
}

export const LogEntryRow = ({
  entry: { level, message },
  timeLabel,
  scopeName,
}: LogEntryRowProps) => {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={styles.header}>
        <Badge
          label={t(`settings.log.levels.${level}`)}
          hue={level === 'error' ? 'red' : 'amber'}
        />
        <AppText variant="headline" numberOfLines={1} style={styles.scope}>
          {scopeName}
        </AppText>
        <AppText variant="caption" color="secondaryText" isNumeric>
          {timeLabel}
        </AppText>
      </View>
      <AppText variant="secondary" color="secondaryText" selectable>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  scope: { flexGrow: 1, flexShrink: 1 },
});
