import { findBuiltInSource } from '../../src/config/sources';
import { getCountryName } from '../../src/domain/geo/countries';
import type { NewsRecord } from '../../src/types/source.types';
import { buildArticleUrl } from './buildArticleUrl';
import { subtractHours } from './subtractHours';

const HEADLINE_TEMPLATES: [ageHours: number, template: string][] = [
  [1.5, 'Market traders protest against new fees in COUNTRY'],
  [4, 'COUNTRY opens a second passport office'],
  [19, 'Flash flood cuts main road in northern COUNTRY'],
  [43, 'Ransomware attack halts a regional bank in COUNTRY'],
];

/** Returns a few headlines about the countries that the local feed `sourceId` reports on. */
export const buildLocalNewsRecords = (
  sourceId: string,
  now: number,
): NewsRecord[] => {
  const countryCodes = findBuiltInSource(sourceId)?.countryCodes;
  if (!countryCodes) {
    return [];
  }
  return HEADLINE_TEMPLATES.map(([ageHours, template], index) => {
    const countryCode = countryCodes[index % countryCodes.length];
    const title = template.replace(
      'COUNTRY',
      getCountryName(countryCode, 'en'),
    );
    return {
      url: buildArticleUrl('localdesk.example', title),
      title,
      summary: '',
      publishedAt: subtractHours(now, ageHours),
    };
  });
};
