import type { TFunction } from 'i18next';
import type {
  AlertArea,
  AlertHazard,
  HazardDetails,
  SeismicHazard,
} from '../types/hazard.types';
import { createLazyGetter } from '../utils/createLazyGetter';
import { DAY_MS } from '../utils/time';

interface BaseFormatters {
  formatNumber(value: number, fractionDigits?: number): string;
  formatSentences(sentences: readonly string[]): string;
  formatCountry(countryCode: string): string;
  formatFullUtcDate(time: number): string;
}

interface EventText {
  title: string;
  summary: string;
  hazard?: HazardDetails;
}

const OFFSET_LABEL_PATTERN = /^(\d+) ?km ([NSEW]{1,3}) of (.+)$/;
const MAX_TITLE_AREA_COUNT = 3;
/** The dates of a shorter event add nothing to the time on its row. */
const MIN_DATED_DURATION_MS = 2 * DAY_MS;

const isSeismic = (hazard: HazardDetails): hazard is SeismicHazard =>
  hazard.kind === 'earthquake' || hazard.kind === 'nuclearExplosion';

/** Creates the formatters of the text that the app composes for USGS and GDACS records. */
export const createHazardFormatters = (
  t: TFunction,
  {
    formatNumber,
    formatSentences,
    formatCountry,
    formatFullUtcDate,
  }: BaseFormatters,
) => {
  const getDirections = createLazyGetter((): Record<string, string> =>
    t('hazards.directions', { returnObjects: true }),
  );

  const appendLocation = (name: string, label: string): string => {
    const match = OFFSET_LABEL_PATTERN.exec(label);
    if (!match) {
      return t('hazards.nameAndLocation', { name, location: label });
    }
    const [, distance, compassPoint, location] = match;
    const direction = getDirections()[compassPoint] ?? compassPoint;
    return t('hazards.nameAndOffset', { name, distance, direction, location });
  };

  // A week has 400 earthquakes of about 40 magnitudes, and `t` is slow on Hermes.
  const earthquakeNames: Record<number, string> = {};

  const formatKind = ({ kind, magnitude }: SeismicHazard): string => {
    if (magnitude === null) {
      return t('hazards.unmeasuredExplosion');
    }
    const translateKind = () =>
      t(`hazards.${kind}`, { magnitude: formatNumber(magnitude, 1) });
    return kind === 'earthquake'
      ? (earthquakeNames[magnitude] ??= translateKind())
      : translateKind();
  };

  const formatSeismicName = (hazard: SeismicHazard): string =>
    hazard.locationLabel === ''
      ? formatKind(hazard)
      : appendLocation(formatKind(hazard), hazard.locationLabel);

  const formatAreas = (areas: readonly AlertArea[]): string =>
    areas
      .map(({ name, countryCode }) =>
        countryCode ? formatCountry(countryCode) : name,
      )
      .join(t('common.listSeparator'));

  const formatTitleAreas = (areas: readonly AlertArea[]): string => {
    const list = formatAreas(areas.slice(0, MAX_TITLE_AREA_COUNT));
    const otherCount = areas.length - MAX_TITLE_AREA_COUNT;
    return otherCount > 0
      ? t('hazards.listAndMore', { list, value: otherCount })
      : list;
  };

  const formatAlertName = ({ kind, name, areas }: AlertHazard): string => {
    const isNamed =
      name !== null && (kind === 'cyclone' || kind === 'eruption');
    const subject = isNamed
      ? t(`hazards.namedKinds.${kind}`, { name })
      : t(`hazards.kinds.${kind}`);
    return areas.length === 0
      ? subject
      : t(isNamed ? 'hazards.nameWithAreas' : 'hazards.kindInAreas', {
          subject,
          areas: formatTitleAreas(areas),
        });
  };

  const describeSeismicHazard = ({ depthKm, impactAlert }: SeismicHazard) => [
    depthKm !== null && t('hazards.depth', { value: Math.round(depthKm) }),
    impactAlert !== null && t(`hazards.impactAlerts.${impactAlert}`),
  ];

  const describeAlertHazard = (hazard: AlertHazard) => [
    hazard.lastActiveAt - hazard.startedAt >= MIN_DATED_DURATION_MS &&
      t('hazards.activePeriod', {
        start: formatFullUtcDate(hazard.startedAt),
        end: formatFullUtcDate(hazard.lastActiveAt),
      }),
    hazard.peakWindKmh !== null &&
      t('hazards.peakWind', { value: formatNumber(hazard.peakWindKmh) }),
    hazard.burnedHectares !== null &&
      t('hazards.burnedArea', { value: formatNumber(hazard.burnedHectares) }),
    hazard.areas.length > 0 &&
      t('hazards.alertArea', { areas: formatAreas(hazard.areas) }),
    t('hazards.alertCaveat'),
  ];

  /** "Flood in Chad", without the alert level. */
  const formatHazardName = (hazard: HazardDetails): string =>
    isSeismic(hazard) ? formatSeismicName(hazard) : formatAlertName(hazard);

  /** "Red alert: Flood in Chad" */
  const formatHazardTitle = (hazard: HazardDetails): string =>
    isSeismic(hazard)
      ? formatSeismicName(hazard)
      : t(`hazards.alerts.${hazard.alertLevel}`, {
          name: formatAlertName(hazard),
        });

  const formatHazardSummary = (hazard: HazardDetails): string =>
    formatSentences(
      (isSeismic(hazard)
        ? describeSeismicHazard(hazard)
        : describeAlertHazard(hazard)
      ).filter(sentence => sentence !== false),
    );

  return {
    formatHazardName,
    formatHazardTitle,
    formatHazardSummary,
    /** A hazard's title in the app's language, or a publisher's headline as it is. */
    formatEventTitle: ({ title, hazard }: Omit<EventText, 'summary'>) =>
      hazard ? formatHazardTitle(hazard) : title,
    formatEventSummary: ({ summary, hazard }: Omit<EventText, 'title'>) =>
      hazard ? formatHazardSummary(hazard) : summary,
  };
};
