import { createFictionalSources } from '../../dev/scenarios/fictionalSources';
import type { Transfer } from '../../src/types/http.types';
import type { Source, SourceRequest } from '../../src/types/source.types';
import { SECOND_MS } from '../../src/utils/time';
import { NOW } from '../builders';

const TICK_MS = 100;

/** DNS, the TLS handshake and the headers of one request. */
const CONNECTION_KB = 6;

/** As recorded for a feed of 10 full articles. One of 25 summaries has 4 to 6. */
const UNRECORDED_RESPONSE_KB = 16;

/** The gzipped size of each response of one refresh: recorded, or estimated from the item count. */
// prettier-ignore
const RESPONSE_SIZES_KB: Partial<Record<string, number[]>> = {
  dw: [29], france24: [8], cna: [8], npr: [8],
  'france24-middle-east': [8], 'france24-asia-pacific': [8], 'france24-americas': [8],
  'kyiv-independent': [50], twz: [50], 'the-national': [50], 'balkan-insight': [50],
  bleepingcomputer: [4], 'the-record': [2],
  gdelt: [40], usgs: [34], gdacs: [13, 13, 4, 4], eonet: [9], ioda: [8], dshield: [1],
  yahoo: [30, 30], coingecko: [10], portwatch: [6],
  'canada-advisories': [30], 'us-advisories': [118],
};

/** Returns the kilobytes that each request of one refresh transfers. */
export const getTransferSizesKb = (sourceId: string): number[] =>
  (RESPONSE_SIZES_KB[sourceId] ?? [UNRECORDED_RESPONSE_KB]).map(
    sizeKb => sizeKb + CONNECTION_KB,
  );

export interface LinkOptions {
  kilobitsPerSecond: number;
  /** From sending a request to its first byte. */
  latencyMs: number;
  /** These sources never respond. */
  unresponsiveSourceIds?: string[];
}

/** Returns a function that downloads over a link whose bandwidth the active downloads share equally. */
const createLink = ({ kilobitsPerSecond }: LinkOptions) => {
  const kilobytesPerTick = (kilobitsPerSecond / 8) * (TICK_MS / SECOND_MS);
  const downloads: (Transfer & {
    startAt: number;
    remainingKb: number;
    resolve(): void;
  })[] = [];

  setInterval(() => {
    const activeDownloads = downloads.filter(
      ({ startAt, remainingKb, signal }) =>
        startAt <= Date.now() && remainingKb > 0 && !signal.aborted,
    );
    for (const download of activeDownloads) {
      download.remainingKb -= kilobytesPerTick / activeDownloads.length;
      download.reportProgress();
      if (download.remainingKb <= 0) {
        download.resolve();
      }
    }
  }, TICK_MS);

  return (transfer: Transfer, sizeKb: number, delayMs: number) =>
    new Promise<void>(resolve => {
      const startAt = Date.now() + delayMs;
      downloads.push({ ...transfer, startAt, remainingKb: sizeKb, resolve });
    });
};

const FETCH_METHOD_NAMES: Record<Source['kind'], string> = {
  event: 'fetchEvents',
  map: 'fetchFeatures',
  market: 'fetchQuotes',
  advisory: 'fetchAdvisories',
  shipping: 'fetchChokepointTraffic',
};

/** Creates a fake for every built-in source, which responds after its downloads over one modelled link. Needs fake timers. */
export const createSourcesOnLink = (options: LinkOptions): Source[] => {
  const download = createLink(options);
  return createFictionalSources({ now: NOW }).map(source => {
    const serverDelayMs = source.id === 'gdelt' ? 14 * SECOND_MS : 0;
    const delayMs = options.unresponsiveSourceIds?.includes(source.id)
      ? Infinity
      : options.latencyMs + serverDelayMs;
    const methodName = FETCH_METHOD_NAMES[source.kind];
    return {
      ...source,
      [methodName]: async (request: SourceRequest) => {
        await Promise.all(
          getTransferSizesKb(source.id).map(sizeKb =>
            request.scheduleRequest(transfer =>
              download(transfer, sizeKb, delayMs),
            ),
          ),
        );
        // The fake's own request must not enter the queue again.
        return source[methodName]({
          ...request,
          scheduleRequest: send => send(),
        });
      },
    };
  });
};
