import {
  array,
  lazy,
  mixed,
  number,
  object,
  string,
  type ObjectSchema,
} from 'yup';
import { EVENT_CATEGORIES } from '../../config/events';
import { MAP_LAYERS } from '../../config/mapLayers';
import { THEATERS } from '../../config/theaters';
import type { Severity, WorldEvent } from '../../types/event.types';
import type { AlertHazard, SeismicHazard } from '../../types/hazard.types';
import { SEVERITY_REASONS } from '../../types/severity.types';
import { cleanText } from '../../utils/text';
import { isValidTitle, isValidUrl } from '../events/validateRecord';
import {
  countryCodeSchema,
  idSchema,
  latSchema,
  lonSchema,
  nameSchema,
  timeSchema,
} from './fieldSchemas';

const SEISMIC_KINDS = ['earthquake', 'nuclearExplosion'] as const;

const measurementSchema = number().nullable().defined();

const titleSchema = string().required().transform(cleanText).test(isValidTitle);

const seismicHazardSchema: ObjectSchema<SeismicHazard> = object({
  kind: string().oneOf(SEISMIC_KINDS).required(),
  startedAt: timeSchema.required(),
  magnitude: measurementSchema,
  depthKm: measurementSchema,
  impactAlert: string()
    .oneOf(['green', 'yellow', 'orange', 'red'] as const)
    .nullable()
    .defined(),
  locationLabel: nameSchema.defined(),
});

const alertHazardSchema: ObjectSchema<AlertHazard> = object({
  kind: string()
    .oneOf(['cyclone', 'flood', 'eruption', 'wildfire'] as const)
    .required(),
  startedAt: timeSchema.required(),
  lastActiveAt: timeSchema.required(),
  alertLevel: string()
    .oneOf(['green', 'orange', 'red'] as const)
    .required(),
  name: nameSchema.nullable().defined(),
  areas: array(
    object({
      name: nameSchema.defined(),
      countryCode: countryCodeSchema.nullable().defined(),
    }),
  ).required(),
  peakWindKmh: measurementSchema,
  burnedHectares: measurementSchema,
});

export const eventSchema: ObjectSchema<WorldEvent> = object({
  id: idSchema,
  storyId: idSchema,
  sourceIds: array(idSchema).required().min(1),
  category: string().oneOf(EVENT_CATEGORIES).required(),
  severity: number<Severity>().oneOf([1, 2, 3, 4, 5]).required(),
  severityReason: string().oneOf(SEVERITY_REASONS),
  deathCount: measurementSchema,
  title: titleSchema,
  summary: string().defined().max(2000),
  sourceDomain: nameSchema.defined(),
  url: string().required().test(isValidUrl),
  itemKey: nameSchema,
  publishedAt: timeSchema.required(),
  fetchedAt: timeSchema.required(),
  escalatedAt: timeSchema,
  earlierVersions: array(
    object({
      title: titleSchema,
      deathCount: measurementSchema,
      replacedAt: timeSchema.required(),
    }),
  ),
  lat: latSchema.nullable().defined(),
  lon: lonSchema.nullable().defined(),
  locationName: nameSchema.nullable().defined(),
  locationPrecision: string()
    .oneOf(['exact', 'city', 'region', 'sea', 'country'] as const)
    .nullable()
    .defined(),
  countryCode: countryCodeSchema.nullable().defined(),
  regionId: string()
    .oneOf(THEATERS.map(({ id }) => id))
    .nullable()
    .defined(),
  layer: string().oneOf(MAP_LAYERS).nullable().defined(),
  affectedCountryCodes: array(countryCodeSchema.required()),
  otherCities: array(
    object({ lat: latSchema.required(), lon: lonSchema.required() }),
  ),
  hazard: lazy(hazard => {
    if (hazard === undefined) {
      return mixed<never>();
    }
    return SEISMIC_KINDS.includes(hazard?.kind)
      ? seismicHazardSchema
      : alertHazardSchema;
  }),
  language: nameSchema,
});
