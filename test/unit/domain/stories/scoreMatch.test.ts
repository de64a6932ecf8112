import { getReportProfile } from '../../../../src/domain/stories/matching/reportProfile';
import { scoreMatch } from '../../../../src/domain/stories/matching/scoreMatch';
import type { WorldEvent } from '../../../../src/types/event.types';
import { buildReport } from './storyHelpers';

const scoreTitles = (
  first: string,
  second: string,
  overrides: Partial<WorldEvent> = {},
): number =>
  scoreMatch(
    getReportProfile(buildReport(first, 0, overrides)),
    getReportProfile(buildReport(second, 0, overrides)),
  );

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

  it('is higher for two incidents than for two developments', () => {
    expect(scoreTitles(...PROTEST_TITLES, { severity: 3 })).toBeGreaterThan(
      scoreTitles(...PROTEST_TITLES, { severity: 2 }),
    );
  });

  it('is lower in a war', () => {
    const titles = [
      'Rockets hit fuel depot',
      'Depot ablaze after rocket attack',
    ] as const;

    expect(scoreTitles(...titles, { countryCode: 'UA' })).toBeLessThan(
      scoreTitles(...titles, { countryCode: 'CL' }),
    );
  });

  it('is higher if a summary has the terms of the other title', () => {
    const summary = 'Copper miners have blocked the port since dawn.';

    expect(scoreTitles(...PROTEST_TITLES, { summary })).toBeGreaterThan(
      scoreTitles(...PROTEST_TITLES),
    );
  });

  it('is lower within one publisher', () => {
    expect(
      scoreTitles(...PROTEST_TITLES, { sourceDomain: 'daily.example' }),
    ).toBeLessThan(scoreTitles(...PROTEST_TITLES));
  });
});
