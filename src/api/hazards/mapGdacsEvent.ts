import { array, number, object, string, type InferType } from 'yup';
import { EVENT_RETENTION_MS } from '../../config/events';
import { API_SOURCES } from '../../config/sources';
import type { MapFeature } from '../../types/map.types';
import type { HazardRecord } from '../../types/source.types';
import { collapseWhitespace } from '../../utils/text';
import { DAY_MS } from '../../utils/time';
import { MAX_NAME_LENGTH } from '../limits';
import {
  requireCoordinates,
  requireDate,
  webUrlSchema,
} from '../parsing/validation';
import { createPointFeature } from './createPointFeature';
import { parseLocationLabel } from './parseLocationLabel';

export const WILDFIRE_TYPE = 'WF';
/** Cyclones, floods, eruptions and fires. Earthquakes come from the USGS. */
export const EVENT_TYPES = ['TC', 'FL', 'VO', WILDFIRE_TYPE];

const MAX_TITLE_COUNTRY_COUNT = 3;

const ALERT_LEVELS = {
  Green: { alertLevel: 'green', severity: null },
  Orange: { alertLevel: 'orange', severity: 4 },
  Red: { alertLevel: 'red', severity: 5 },
} as const;

export const gdacsEventSchema = object({
  geometry: object({ coordinates: array().required() }).required(),
  properties: object({
    eventtype: string().required(),
    eventid: number().integer().required(),
    name: string().max(MAX_NAME_LENGTH).required(),
    alertlevel: string()
      .oneOf(['Green', 'Orange', 'Red'] as const)
      .required(),
    fromdate: string().required(),
    todate: string().required(),
    country: string().nullable(),
    url: object({ report: webUrlSchema.required() }).required(),
    severitydata: object({ severity: number().min(0).nullable() })
      .default(undefined)
      .nullable(),
  }).required(),
}).required();

type GdacsEvent = InferType<typeof gdacsEventSchema>;
type Properties = GdacsEvent['properties'];

interface MappedGdacsEvent {
  feature: MapFeature | null;
  hazard: HazardRecord | null;
}

/** Lists in names have double spaces, empty entries and trailing commas. */
const splitList = (text: string): string[] =>
  text
    .split(',')
    .map(collapseWhitespace)
    .filter(entry => entry !== '');

const getName = ({ name }: Properties): string =>
  splitList(name)
    .join(', ')
    .replace(/^Eruption (?!in |of )/, 'Eruption of ');

/** The name of a cyclone or a volcano has no location, unlike "Flood in Chad". */
const appendCountries = (name: string, countryNames: string[]): string => {
  if (name.includes(' in ') || countryNames.length === 0) {
    return name;
  }
  const list = countryNames.slice(0, MAX_TITLE_COUNTRY_COUNT).join(', ');
  const otherCount = countryNames.length - MAX_TITLE_COUNTRY_COUNT;
  return `${name} (${list}${otherCount > 0 ? ` and ${otherCount} more` : ''})`;
};

/** Returns the UTC day, such as "4 Oct 2026". */
const formatUtcDay = (time: number): string =>
  new Date(time).toUTCString().slice(5, 16).replace(/^0/, '');

const formatInteger = (value: number): string =>
  value.toFixed(0).replace(/\B(?=(?:\d{3})+$)/g, ',');

// `severitytext` is not used: it pairs a storm's current class with its peak wind.
const describeMagnitude = ({ eventtype, severitydata }: Properties): string => {
  const value = severitydata?.severity;
  if (value && eventtype === 'TC') {
    return `Peak wind speed ${formatInteger(value)} km/h.`;
  }
  if (value && eventtype === WILDFIRE_TYPE) {
    return `Burned area ${formatInteger(value)} hectares.`;
  }
  return '';
};

export const mapGdacsEvent = (
  { geometry, properties }: GdacsEvent,
  now: number,
): MappedGdacsEvent | null => {
  const { eventtype, eventid, alertlevel, severitydata } = properties;
  const isWildfire = eventtype === WILDFIRE_TYPE;
  const startedAt = requireDate(properties.fromdate, 'fromdate');
  // A flood's `todate` can be a forecast.
  const endedAt = Math.min(now, requireDate(properties.todate, 'todate'));
  // A fire's `todate` is the start of the last day on which it was detected.
  const observedAt = isWildfire ? Math.min(now, endedAt + DAY_MS) : endedAt;
  if (
    !EVENT_TYPES.includes(eventtype) ||
    now - observedAt > EVENT_RETENTION_MS
  ) {
    return null;
  }

  const id = `${API_SOURCES.gdacs.id}:${eventtype}${eventid}`;
  const coordinates = requireCoordinates(geometry.coordinates);
  const name = getName(properties);
  const url = properties.url.report;
  const { alertLevel, severity } = ALERT_LEVELS[alertlevel];
  const countryNames = splitList(properties.country ?? '');
  const countryCode =
    countryNames.length === 1
      ? parseLocationLabel(countryNames[0], coordinates).countryCode
      : null;
  const isLongRunning = now - startedAt > EVENT_RETENTION_MS;
  const summarySentences = [
    isLongRunning &&
      `Active since ${formatUtcDay(startedAt)}, as of ${formatUtcDay(endedAt)}.`,
    describeMagnitude(properties),
    countryNames.length > 0 && `Alert area: ${countryNames.join(', ')}.`,
    'GDACS alerts are automatic estimates of impact.',
  ];

  const hazard: HazardRecord | null = severity && {
    id,
    url,
    title: `${alertlevel} alert: ${appendCountries(name, countryNames)}`,
    summary: summarySentences.filter(Boolean).join(' '),
    publishedAt: isLongRunning ? endedAt : startedAt,
    severity,
    ...coordinates,
    locationName: null,
    countryCode,
    layer: isWildfire ? 'wildfires' : null,
  };
  const feature = isWildfire
    ? createPointFeature(coordinates, {
        id,
        layer: 'wildfires',
        name,
        observedAt,
        source: API_SOURCES.gdacs.name,
        url,
        countryCode,
        eventId: hazard && id,
        details: {
          kind: 'wildfire',
          areaHectares: severitydata?.severity || null,
          alertLevel,
          startedAt,
        },
      })
    : null;
  return { feature, hazard };
};
