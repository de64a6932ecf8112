import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { APP_NAME } from '../../config/appInfo';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectSourceHealth } from '../../store/selectors/sourceSelectors';
import { spacing } from '../../theme/metrics';
import type { LogEntry } from '../../types/sourceStatus.types';

export const LogRow = memo(({ entry }: { entry: LogEntry }) => {
  const { t } = useTranslation();
  const { level, loggedAt, message, scope } = entry;
  const timeLabel = useTimeLabel(loggedAt, useFormatters().formatTimestamp);
  const scopeName = useAppSelector(
    state => selectSourceHealth(state, scope)?.definition.name ?? APP_NAME,
  );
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
});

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
