import type { WorldEvent } from '../../types/event.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';
import type { Deployment } from '../../types/deployment.types';
import { HOUR_MS } from '../../utils/time';
import { getDomain } from '../../utils/url';
import { analyzeHeadline } from '../headlines/analyzeHeadline';
import { findTheaterId } from '../theaters/findTheaterId';
import { computeArticleId } from './deduplicationKeys';
import { isInNewsSection } from './isInNewsSection';
import type { DatedRecord } from './validateRecord';

const MAX_BREAKING_AGE_MS = 6 * HOUR_MS;

export interface IngestContext {
  source: Pick<SourceDefinition, 'id' | 'group'>;
  now: number;
}

export interface AnalyzedRecord {
  event: WorldEvent;
  deployment: Deployment | null;
}

const qualifiesAsBreaking = (
  record: DatedRecord,
  { source, now }: IngestContext,
): boolean =>
  (source.group === 'world' || source.group === 'custom') &&
  now - record.publishedAt < MAX_BREAKING_AGE_MS &&
  isInNewsSection(record);

const createDeployment = (
  event: WorldEvent,
  report: ReturnType<typeof analyzeHeadline>['deployment'],
): Deployment | null => {
  const theaterId = report && findTheaterId(report.location);
  if (!report || !theaterId) {
    return null;
  }
  const { lat, lon, name, countryCode } = report.location;
  return {
    id: event.id,
    origin: 'headline',
    theaterId,
    assetType: report.assetType,
    operatorCode: null,
    unitName: null,
    locationName: name,
    countryCode,
    lat,
    lon,
    reportedAt: event.publishedAt,
    sourceUrl: event.url,
  };
};

/** Returns null for a record that matches no category and is not breaking news. */
export const createNewsEvent = (
  record: DatedRecord,
  context: IngestContext,
): AnalyzedRecord | null => {
  const { category, location, severity, deployment } = analyzeHeadline(record);
  if (category === 'breaking' && !qualifiesAsBreaking(record, context)) {
    return null;
  }
  // A breaking item names no incident, so it has no point to map or score.
  const point = category === 'breaking' ? null : location;
  const id = computeArticleId(record.url);
  const event: WorldEvent = {
    id,
    storyId: id,
    sourceIds: [context.source.id],
    category,
    severity,
    deathCount: null,
    title: record.title,
    summary: record.summary,
    sourceDomain: getDomain(record.url),
    url: record.url,
    publishedAt: record.publishedAt,
    fetchedAt: context.now,
    lat: point?.lat ?? null,
    lon: point?.lon ?? null,
    locationName: point?.name ?? null,
    locationPrecision: point?.precision ?? null,
    countryCode: location?.countryCode ?? null,
    regionId: location && findTheaterId(location),
    layer: category === 'cyber' && point ? 'cyber' : null,
  };
  return { event, deployment: createDeployment(event, deployment) };
};
