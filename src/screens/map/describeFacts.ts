import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import type en from '../../i18n/locales/en.json';
import type { MapFeature } from '../../types/map.types';

interface Fact {
  label: string;
  value: string;
}

interface FactFormatters extends Pick<
  Formatters,
  'formatCountry' | 'formatList' | 'formatNumber'
> {
  formatInstant(time: number): string;
  formatCalendarDay(time: number): string;
}

/** A null value is one that the source did not report. */
type FactEntry = [labelKey: keyof typeof en.map.facts, value: string | null];

const listFactEntries = (
  { details, magnitude, countryCode, observedAt }: MapFeature,
  t: TFunction,
  formatters: FactFormatters,
): FactEntry[] => {
  const {
    formatCountry,
    formatList,
    formatNumber,
    formatInstant,
    formatCalendarDay,
  } = formatters;
  const formatQuantity = (
    unit: 'kilometers' | 'hectares' | 'percent',
    value: number | null,
  ) =>
    value === null
      ? null
      : t(`map.units.${unit}`, { value: formatNumber(value) });

  switch (details.kind) {
    case 'base':
      return [
        ['type', t(`map.baseTypes.${details.baseType}`)],
        [
          'operator',
          details.operatorCode === 'NATO'
            ? t('map.values.nato')
            : formatCountry(details.operatorCode),
        ],
        [
          'host',
          countryCode === null
            ? t('map.values.disputed')
            : formatCountry(countryCode),
        ],
      ];
    case 'conflictZone':
      return [
        ['since', String(details.startYear)],
        ['countries', formatList(details.countryCodes.map(formatCountry))],
      ];
    case 'pipeline':
      return [
        ['commodity', t(`map.commodities.${details.commodity}`)],
        ['status', t(`map.pipelineStatuses.${details.status}`)],
        ['countries', formatList(details.countryCodes.map(formatCountry))],
      ];
    case 'earthquake':
      return [
        ['magnitude', magnitude === null ? null : formatNumber(magnitude, 1)],
        ['depth', formatQuantity('kilometers', details.depthKm)],
      ];
    case 'wildfire':
      return [
        ['area', formatQuantity('hectares', details.areaHectares)],
        [
          'alertLevel',
          details.alertLevel && t(`map.alertLevels.${details.alertLevel}`),
        ],
        ['firstReported', formatCalendarDay(details.startedAt)],
      ];
    case 'outage':
      return [
        ['drop', formatQuantity('percent', details.dropPercent)],
        ['started', formatInstant(details.startedAt)],
        details.isOngoing || observedAt === null
          ? ['status', t('map.values.ongoing')]
          : ['ended', formatInstant(observedAt)],
      ];
    case 'scanOrigin':
      return [['networks', formatNumber(details.networkCount)]];
    case 'story':
      return [];
  }
};

/** Returns the translated facts that are particular to the kind of `feature`. */
export const describeFacts = (
  feature: MapFeature,
  t: TFunction,
  formatters: FactFormatters,
): Fact[] =>
  listFactEntries(feature, t, formatters).flatMap(([labelKey, value]) =>
    value === null ? [] : { label: t(`map.facts.${labelKey}`), value },
  );
