import { array, number, object, string, type InferType } from 'yup';
import { EVENT_RETENTION_MS } from '../../config/events';
import { API_SOURCES } from '../../config/sources';
import type { AlertArea, AlertHazard } from '../../types/hazard.types';
import { collapseWhitespace } from '../../utils/text';
import { DAY_MS } from '../../utils/time';
import { MAX_NAME_LENGTH } from '../limits';
import { findCountryCode } from '../parsing/findCountryCode';
import {
  requireCoordinates,
  requireDate,
  webUrlSchema,
} from '../parsing/validation';
import { createAlertRecords } from './alertRecords';
import type { HazardRecords } from './hazardRecords';

/** Earthquakes come from the USGS. */
export const KINDS_BY_EVENT_TYPE = new Map<string, AlertHazard['kind']>([
  ['TC', 'cyclone'],
  ['FL', 'flood'],
  ['VO', 'eruption'],
  ['WF', 'wildfire'],
]);

const ALERT_LEVELS = { Green: 'green', Orange: 'orange', Red: 'red' } as const;

/** Matches "Tropical Cyclone SAMPLE-27" and "Eruption Etna", but not "Eruption in Italy". */
const PROPER_NAME_PATTERN =
  /^(?:Tropical Cyclone|Eruption(?: of)?) (?!in )([^,]+)/;

export const gdacsEventSchema = object({
  geometry: object({ coordinates: array().required() }).required(),
  properties: object({
    eventtype: string().required(),
    eventid: number().integer().required(),
    eventname: string().max(MAX_NAME_LENGTH).nullable(),
    name: string().max(MAX_NAME_LENGTH).required(),
    alertlevel: string()
      .oneOf(['Green', 'Orange', 'Red'] as const)
      .required(),
    fromdate: string().required(),
    todate: string().required(),
    country: string().nullable(),
    url: object({ report: webUrlSchema.required() }).required(),
    // `severitytext` is not read: it pairs a storm's current class with its peak wind.
    severitydata: object({ severity: number().min(0).nullable() })
      .default(undefined)
      .nullable(),
  }).required(),
}).required();

type GdacsEvent = InferType<typeof gdacsEventSchema>;
type Properties = GdacsEvent['properties'];

/**
 * The list has double spaces, empty entries and trailing commas.
 * `affectedcountries` is not read, because it omits some of the listed countries.
 */
const readAreas = ({ country, name }: Properties): AlertArea[] =>
  (country || name.split(' in ')[1] || '')
    .split(',')
    .map(collapseWhitespace)
    .filter(areaName => areaName !== '')
    .map(areaName => ({
      name: areaName,
      countryCode: findCountryCode(areaName),
    }));

const readProperName = ({ name, eventname }: Properties): string | null =>
  PROPER_NAME_PATTERN.exec(collapseWhitespace(name))?.[1] ??
  (collapseWhitespace(eventname ?? '') || null);

export const mapGdacsEvent = (
  { geometry, properties }: GdacsEvent,
  now: number,
): HazardRecords | null => {
  const { eventtype, eventid, alertlevel, severitydata } = properties;
  const kind = KINDS_BY_EVENT_TYPE.get(eventtype);
  const startedAt = requireDate(properties.fromdate, 'fromdate');
  // A flood's `todate` can be a forecast.
  const endedAt = Math.min(now, requireDate(properties.todate, 'todate'));
  // A fire's `todate` is the start of the last day on which it was detected.
  const observedAt =
    kind === 'wildfire' ? Math.min(now, endedAt + DAY_MS) : endedAt;
  if (!kind || now - observedAt > EVENT_RETENTION_MS) {
    return null;
  }

  const measurement = severitydata?.severity || null;
  const isLongRunning = now - startedAt > EVENT_RETENTION_MS;
  return createAlertRecords({
    id: `${API_SOURCES.gdacs.id}:${eventtype}${eventid}`,
    url: properties.url.report,
    coordinates: requireCoordinates(geometry.coordinates),
    publishedAt: isLongRunning ? endedAt : startedAt,
    observedAt,
    hazard: {
      kind,
      startedAt,
      // Whole days, so that an ongoing event does not change with each refresh.
      lastActiveAt: endedAt - (endedAt % DAY_MS),
      alertLevel: ALERT_LEVELS[alertlevel],
      name: readProperName(properties),
      areas: readAreas(properties),
      peakWindKmh: kind === 'cyclone' ? measurement : null,
      burnedHectares: kind === 'wildfire' ? measurement : null,
    },
  });
};
