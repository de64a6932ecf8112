import type { TFunction } from 'i18next';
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
  { formatCountry, formatList }: Formatters,
): string => {
  switch (finding.kind) {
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
    case 'locations': {
      const labels = finding.locations.map(({ countryCode, name, count }) =>
        t('theaters.assessment.locationCount', {
          name: countryCode === null ? name : formatCountry(countryCode),
          count,
        }),
      );
      return t('theaters.assessment.locations', {
        count: labels.length,
        locations: formatList(labels),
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
