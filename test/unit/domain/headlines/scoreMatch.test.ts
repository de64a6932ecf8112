import { scoreMatch } from '../../../../src/domain/headlines/stories/scoreMatch';
import type { WorldEvent } from '../../../../src/types/event.types';
import { buildReport } from './storyHelpers';

const scoreTitles = (
  first: string,
  second: string,
  overrides: Partial<WorldEvent> = {},
): number =>
  scoreMatch(buildReport(first, overrides), buildReport(second, overrides));

const PROTEST_TITLES = [
  'Miners protest in Chile',
  'Chile protesters block port',
] as const;

describe('scoreMatch', () => {
  it('is higher for close counts than for distant ones', () => {
    const title = 'Floods displace 4,200 in Peru';

    expect(scoreTitles(title, 'Peru floods displace 4,000')).toBeGreaterThan(
      scoreTitles(title, 'Peru floods displace 400'),
    );
  });

  it('is higher if both reports have a high severity', () => {
    expect(scoreTitles(...PROTEST_TITLES, { severity: 4 })).toBeGreaterThan(
      scoreTitles(...PROTEST_TITLES, { severity: 3 }),
    );
  });

  it('is higher for two protests in a country than for two attacks', () => {
    expect(scoreTitles(...PROTEST_TITLES)).toBeGreaterThan(
      scoreTitles(...PROTEST_TITLES, { category: 'conflict' }),
    );
  });

  it('is higher if a summary has the terms of the other title', () => {
    const summary = 'Copper miners have blocked the port since dawn.';

    expect(scoreTitles(...PROTEST_TITLES, { summary })).toBeGreaterThan(
      scoreTitles(...PROTEST_TITLES),
    );
  });

  it('is higher for two cyber reports than for two conflict reports', () => {
    const titles = ['Hackers breach Acme', 'Acme discloses breach'] as const;

    expect(scoreTitles(...titles)).toBeGreaterThan(
      scoreTitles(...titles, { category: 'conflict' }),
    );
  });

  it('is lower within one publisher', () => {
    expect(
      scoreTitles(...PROTEST_TITLES, { sourceDomain: 'daily.example' }),
    ).toBeLessThan(scoreTitles(...PROTEST_TITLES));
  });
});
