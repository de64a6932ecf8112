import type { EventCategory, Severity } from '../../types/event.types';
import type { ResolvedLocation } from '../../types/geo.types';
import type { NewsRecord } from '../../types/source.types';
import type { AssetType } from '../../types/theater.types';
import { locateText } from './locateText';
import { tokenize } from './tokenize';

export interface HeadlineAnalysis {
  category: EventCategory;
  location: ResolvedLocation | null;
  severity: Severity;
  deployment: { assetType: AssetType; location: ResolvedLocation } | null;
}

const KEYWORDS: [EventCategory, string[]][] = [
  ['cyber', ['ransomware', 'malware', 'hackers', 'cyberattack']],
  ['disaster', ['earthquake', 'flood', 'floods', 'wildfire', 'cyclone']],
  ['unrest', ['protest', 'protests', 'protesters', 'riots']],
  ['conflict', ['war', 'drone', 'missile', 'shelling', 'rockets', 'artillery']],
];

export const analyzeHeadline = (
  record: Pick<
    NewsRecord,
    'title' | 'summary' | 'queriedCategory' | 'queriedTone'
  >,
): HeadlineAnalysis => {
  const { words } = tokenize(record.title);
  const category =
    KEYWORDS.find(([, keywords]) =>
      keywords.some(keyword => words.includes(keyword)),
    )?.[0] ?? 'breaking';
  return {
    category,
    location: locateText(record.title) ?? locateText(record.summary),
    severity: category === 'breaking' ? 1 : 3,
    deployment: null,
  };
};
