import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLinks } from '../../../hooks/useLinks';
import { useTimeLabel } from '../../../hooks/useTimeLabel';
import { spacing } from '../../../theme/metrics';
import type { WorldEvent } from '../../../types/event.types';

const COLLAPSED_REPORT_COUNT = 3;

const ReportRow = ({ report }: { report: WorldEvent }) => {
  const { t } = useTranslation();
  const { openUrl } = useLinks();
  const navigation = useAppNavigation();
  const age = useTimeLabel(report.publishedAt, useFormatters().formatTimeAgo);

  const handlePress = () => {
    // Unlike `navigate`, `push` would open the screen twice on a double tap.
    if (navigation.isFocused()) {
      navigation.push('ItemDetail', { eventId: report.id });
    }
  };

  return (
    <View style={styles.row}>
      <Touchable onPress={handlePress} style={styles.text}>
        <AppText variant="caption" color="secondaryText">
          {`${report.sourceDomain} · ${age}`}
        </AppText>
        <AppText variant="headline" weight="medium" numberOfLines={3}>
          {report.title}
        </AppText>
      </Touchable>
      <IconButton
        icon="open-in-new"
        label={t('feed.detail.openReport', { domain: report.sourceDomain })}
        color="secondaryText"
        size={20}
        onPress={() => openUrl(report.url)}
      />
    </View>
  );
};

export const RelatedReports = ({
  reports,
}: {
  reports: readonly WorldEvent[];
}) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = isExpanded
    ? reports
    : reports.slice(0, COLLAPSED_REPORT_COUNT);
  const expandLink = {
    label: t('feed.detail.allReports', { total: reports.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <Section
      title={t('feed.detail.relatedReports')}
      link={visibleReports.length < reports.length ? expandLink : undefined}
    >
      <RowGroup>
        {visibleReports.map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  text: {
    flex: 1,
    gap: 2,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
});
