import type { TFunction } from 'i18next';
import { getCorroboratedDeathCount } from '../../domain/brief/getCorroboratedDeathCount';
import type { Finding } from '../../domain/theaters/assessTheater';
import type { Formatters } from '../../i18n/formatters';
import { formatZoneName } from '../maps/useFeatureTitle';

const getCategorySentenceKey = (count: number, totalCount: number) => {
  if (count < totalCount) {
    return 'someReports';
  }
  return count === 2 ? 'bothReports' : 'allReports';
};

const formatFinding = (
  finding: Finding,
  t: TFunction,
  formatters: Formatters,
): string => {
  switch (finding.kind) {
    case 'worstIncident': {
      const { lead, firstReport } = finding.story;
      const deathCount = getCorroboratedDeathCount(finding.story);
      const date = formatters.formatDate(
        lead.hazard?.startedAt ?? firstReport.publishedAt,
        finding.evaluatedAt,
      );
      const location = formatters.formatLocation(lead);
      return deathCount > 0 && location
        ? t('theaters.assessment.fatalIncident', {
            count: deathCount,
            deathCount: formatters.formatNumber(deathCount),
            location,
            date,
          })
        : t('theaters.assessment.worstIncident', {
            title: formatters.formatEventTitle(lead),
            date,
          });
    }
    case 'change':
      return t(`theaters.assessment.change.${finding.trend}`, finding);
    case 'uncappedChange':
      return t(`theaters.assessment.uncappedChange.${finding.trend}`, finding);
    case 'mainCategory': {
      const { part, totalCount } = finding;
      const key = getCategorySentenceKey(part.eventCount, totalCount);
      return t(`theaters.assessment.${key}`, {
        count: part.eventCount,
        total: totalCount,
        topic: t(`theaters.assessment.topics.${part.category}`),
      });
    }
    case 'conflictZones':
      return t('theaters.assessment.conflictZones', {
        count: finding.zones.length,
        names: finding.zones
          .map(zone => formatZoneName(zone, t))
          .join(t('common.listSeparator')),
      });
    default:
      return t(`theaters.assessment.${finding.kind}`, finding);
  }
};

/** Returns a paragraph with one translated sentence for each finding. */
export const formatFindings = (
  findings: readonly Finding[],
  t: TFunction,
  formatters: Formatters,
): string =>
  formatters.formatSentences(
    findings.map(finding => formatFinding(finding, t, formatters)),
  );
