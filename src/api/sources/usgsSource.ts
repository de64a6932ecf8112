import { array, mixed, object } from 'yup';
import { API_SOURCES } from '../../config/sources';
import type { HttpClient } from '../../types/http.types';
import type { MapSource } from '../../types/source.types';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { splitHazardRecords } from '../hazards/hazardRecords';
import {
  isBelowMapMagnitude,
  mapUsgsFeature,
  type UsgsFeature,
} from '../hazards/mapUsgsFeature';
import { mergeSeismicDuplicates } from '../hazards/mergeSeismicDuplicates';
import { createSeismicRecords } from '../hazards/seismicRecords';
import { mapInBatches } from '../parsing/mapInBatches';
import { parseJson } from '../parsing/parseJson';
import {
  epochMsSchema,
  mapRecords,
  validateEnvelope,
} from '../parsing/validation';

const { usgs } = API_SOURCES;
/** After a longer gap, the day feed no longer overlaps the cached earthquakes. */
const MAX_DAY_FEED_GAP_MS = 23 * HOUR_MS;

const envelopeSchema = object({
  metadata: object({ generated: epochMsSchema }).default(undefined),
  features: array().required(),
});

// `mapUsgsFeature` validates the fields.
const featureSchema = mixed<UsgsFeature>().required();

export const createUsgsSource = (httpClient: HttpClient): MapSource => ({
  kind: 'map',
  id: usgs.id,
  async fetchFeatures({
    now,
    scheduleRequest,
    yieldToEventLoop,
    lastSuccessAt,
  }) {
    const needsWeek =
      lastSuccessAt === null ||
      Math.abs(now - lastSuccessAt) > MAX_DAY_FEED_GAP_MS;
    const { body } = await httpClient.fetchText({
      url: `${usgs.url}/${needsWeek ? '2.5_week' : 'all_day'}.geojson`,
      scheduleRequest,
    });
    const envelope = validateEnvelope(parseJson(body), envelopeSchema);
    const { records: solutions, skipReasons } = await mapRecords(
      envelope.features.filter(feature => !isBelowMapMagnitude(feature)),
      featureSchema,
      mapUsgsFeature,
      { yieldToEventLoop },
    );
    const recordBatches = await mapInBatches(
      mergeSeismicDuplicates(solutions),
      events => events.map(createSeismicRecords),
      { yieldToEventLoop },
    );
    // Replacing the period drops earthquakes that were deleted or given a new
    // id. The period ends at the server's time, since the device's can differ.
    const generatedAt = envelope.metadata?.generated ?? now;
    return {
      ...splitHazardRecords(recordBatches.flat()),
      completeSince: needsWeek ? null : generatedAt - DAY_MS,
      skipReasons,
    };
  },
});
