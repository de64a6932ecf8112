import type { WorldEvent } from '../../types/event.types';
import type { Story } from '../../types/story.types';

const VAGUE_COUNT_PATTERN = /\b(dozens|scores|hundreds|thousands)\b/i;
const MIN_VAGUE_COUNT = 24;

export interface DeathCount {
  value: number;
  /** True if the headline gives only a quantity such as "dozens". */
  isLowerBound: boolean;
}

/** A report, or one version of a report whose death count has been revised. */
export interface TimelineEntry {
  report: WorldEvent;
  title: string;
  /** The time of publication, or for a revision the time of its fetch. */
  time: number;
  isRevision: boolean;
  deathCount: DeathCount | null;
  /** The story's death count before this entry, if the entry changed it. */
  previousDeathCount: DeathCount | null;
}

const toDeathCount = (
  value: number | null,
  title: string,
): DeathCount | null =>
  value === null
    ? null
    : {
        value,
        isLowerBound:
          value >= MIN_VAGUE_COUNT &&
          VAGUE_COUNT_PATTERN.test(title) &&
          !title.replace(/[,.]/g, '').includes(String(value)),
      };

/** A revision that only rewords the headline replaces the title of its entry. */
const listReportEntries = (report: WorldEvent): TimelineEntry[] => {
  const { earlierVersions = [] } = report;
  const entries: TimelineEntry[] = [];
  [...earlierVersions, report].forEach(({ title, deathCount }, index) => {
    const isRevision = index > 0;
    if (isRevision && earlierVersions[index - 1].deathCount === deathCount) {
      entries[entries.length - 1].title = title;
      return;
    }
    entries.push({
      report,
      title,
      time: isRevision
        ? earlierVersions[index - 1].replacedAt
        : report.publishedAt,
      isRevision,
      deathCount: toDeathCount(deathCount, title),
      previousDeathCount: null,
    });
  });
  return entries;
};

/**
 * Returns the entries of `story`, newest first. A lower death count is a change
 * only if it corrects the report that gave the highest, since publishers lag.
 */
export const buildTimeline = ({ reports }: Story): TimelineEntry[] => {
  const entries = [...reports]
    .reverse()
    .flatMap(listReportEntries)
    .sort((first, second) => first.time - second.time);
  let current: { deathCount: DeathCount; report: WorldEvent } | undefined;
  for (const entry of entries) {
    const { deathCount, report } = entry;
    if (
      deathCount &&
      (!current ||
        deathCount.value > current.deathCount.value ||
        report === current.report)
    ) {
      entry.previousDeathCount = current?.deathCount ?? null;
      current = { deathCount, report };
    }
  }
  return entries.reverse();
};

/** Returns the highest death count of `story`, exact if any of its reports gives it exactly. */
export const findStoryDeathCount = ({
  reports,
  deathCount,
}: Story): DeathCount | null => {
  const counts = reports
    .filter(report => report.deathCount === deathCount)
    .map(({ title }) => toDeathCount(deathCount, title));
  return counts.find(count => !count?.isLowerBound) ?? counts[0];
};

/** Returns the newest `count` entries, the earliest, each change of the death count, and those of `eventId`. */
export const abridgeTimeline = (
  entries: readonly TimelineEntry[],
  count: number,
  eventId: string,
): readonly TimelineEntry[] => {
  const keyEntries = entries.filter(
    ({ report, previousDeathCount }, index) =>
      index < count ||
      index === entries.length - 1 ||
      previousDeathCount !== null ||
      report.id === eventId,
  );
  // A button for one more entry would save no space.
  return entries.length - keyEntries.length > 1 ? keyEntries : entries;
};
