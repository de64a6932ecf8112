import { array, number, object, string, type InferType } from 'yup';
import { EVENT_RETENTION_MS } from '../../config/events';
import { API_SOURCES } from '../../config/sources';
import type { HttpClient } from '../../types/http.types';
import type { MapFeature } from '../../types/map.types';
import type { MapSource } from '../../types/source.types';
import { collapseWhitespace } from '../../utils/text';
import { DAY_MS } from '../../utils/time';
import { parseWebUrl } from '../../utils/url';
import { buildUrl } from '../buildUrl';
import { createPointFeature } from '../hazards/createPointFeature';
import { parseLocationLabel } from '../hazards/parseLocationLabel';
import { MAX_NAME_LENGTH } from '../limits';
import { parseJson } from '../parsing/parseJson';
import {
  mapRecords,
  requireCoordinates,
  requireDate,
  validateEnvelope,
} from '../parsing/validation';

const { eonet } = API_SOURCES;
const PRESCRIBED_BURN_PATTERN = /\b(?:prescribed|rx)\b/i;
const HECTARES_PER_UNIT = new Map([
  ['acres', 0.404686],
  ['hectare', 1],
]);

// `status=open` omits most of a week's fires.
const EVENTS_URL = buildUrl(eonet.url, {
  category: 'wildfires',
  status: 'all',
  days: EVENT_RETENTION_MS / DAY_MS,
});

const envelopeSchema = object({ events: array().required() });

const geometrySchema = object({
  type: string().required(),
  date: string().required(),
  coordinates: array().required(),
  magnitudeValue: number().min(0).nullable(),
  magnitudeUnit: string().nullable(),
}).required();

const eventSchema = object({
  id: string().required(),
  title: string().max(MAX_NAME_LENGTH).required(),
  categories: array(object({ id: string() }).required()).required(),
  sources: array(object({ id: string(), url: string() }).required()),
  geometry: array(geometrySchema).min(1).required(),
}).required();

type EonetEvent = InferType<typeof eventSchema>;

// EONET also relays the fires of GDACS, which the map already has.
const isNonRelayedWildfire = ({
  title,
  categories,
  sources,
}: EonetEvent): boolean =>
  categories.some(category => category.id === 'wildfires') &&
  !PRESCRIBED_BURN_PATTERN.test(title) &&
  !sources?.some(source => source.id === 'GDACS');

const computeAreaHectares = ({
  magnitudeValue,
  magnitudeUnit,
}: InferType<typeof geometrySchema>): number | null => {
  const factor = HECTARES_PER_UNIT.get(magnitudeUnit ?? '');
  return magnitudeValue && factor ? Math.round(magnitudeValue * factor) : null;
};

// The links of IRWIN lead to a sign-in page.
const findPublicUrl = ({ sources }: EonetEvent): string | null =>
  sources?.find(({ id, url }) => id !== 'IRWIN' && parseWebUrl(url ?? ''))
    ?.url ?? null;

const mapWildfire = (event: EonetEvent): MapFeature | null => {
  // Polygons are not read, because their axis order varies.
  const points = event.geometry.filter(({ type }) => type === 'Point');
  if (!isNonRelayedWildfire(event) || points.length === 0) {
    return null;
  }
  const times = points.map(({ date }) => requireDate(date, 'geometry.date'));
  const observedAt = Math.max(...times);
  const latestPoint = points[times.indexOf(observedAt)];
  const coordinates = requireCoordinates(latestPoint.coordinates);
  const name = collapseWhitespace(event.title);
  return createPointFeature(coordinates, {
    id: `${eonet.id}:${event.id}`,
    layer: 'wildfires',
    name,
    observedAt,
    source: eonet.name,
    url: findPublicUrl(event),
    countryCode: name.includes(', ')
      ? parseLocationLabel(name, coordinates).countryCode
      : null,
    details: {
      kind: 'wildfire',
      areaHectares: computeAreaHectares(latestPoint),
      alertLevel: null,
      startedAt: Math.min(...times),
    },
  });
};

export const createEonetSource = (httpClient: HttpClient): MapSource => ({
  kind: 'map',
  id: eonet.id,
  async fetchFeatures({ scheduleRequest, yieldToEventLoop }) {
    const { body } = await httpClient.fetchText({
      url: EVENTS_URL,
      scheduleRequest,
    });
    const { events } = validateEnvelope(parseJson(body), envelopeSchema);
    const { records, skipReasons } = await mapRecords(
      events,
      eventSchema,
      mapWildfire,
      // An event can have a track of a hundred positions.
      { yieldToEventLoop, batchSize: 5 },
    );
    return { features: records, hazards: [], completeSince: null, skipReasons };
  },
});
