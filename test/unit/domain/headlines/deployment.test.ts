import { analyzeTitle } from './analyzeTitle';

describe('deployment', () => {
  it.each([
    ['Spain sends frigate to Red Sea', 'warship', 'Red Sea'],
    ['Dutch F-35s Arrive In Estonia', 'fighter', 'Estonia'],
    ['Regional force deploys attack helicopters to Chad', 'helicopter', 'Chad'],
    [
      'Army moves Patriots to Romania to protect Moldova',
      'airDefence',
      'Romania',
    ],
    [
      'Aircraft carrier reaches Middle East amid standoff with Iran',
      'carrier',
      'Middle East',
    ],
    ['Talks stall as marines land in Haiti', 'troops', 'Haiti'],
    ['Somalia: Egyptian troops arrive', 'troops', 'Somalia'],
    ['Peru sends troops after Arequipa riots', 'troops', 'Arequipa'],
    ['Chad rejects talks, sends tanks to help Niger', 'armour', 'Niger'],
    ['Latvia sends soldiers to Belarus border', 'troops', 'Latvia'],
  ])('"%s" reports %s in %s', (title, assetType, name) => {
    expect(analyzeTitle(title).deployment).toMatchObject({
      assetType,
      location: { name },
    });
  });

  it.each([
    ['a plan', 'Spain to send frigate to Red Sea'],
    ['a denial', 'Spain denies sending frigate to Red Sea'],
    ['a sale', 'Fighter jets arrive in Peru under supply contract'],
    ['a withdrawal', 'Troops stationed in Mali begin withdrawal'],
    ['an attack', 'Warship sailing in Red Sea hit by drone'],
    ['a movement without a destination', 'Spain deploys frigate'],

    ['an incursion', 'Warplanes cross into Estonian airspace'],
    ['a question', 'Is Spain sending troops to Mali?'],
    ['police', 'Riot police deployed in Lyon'],
  ])('is null for %s', (_description, title) => {
    expect(analyzeTitle(title).deployment).toBeNull();
  });

  it('makes a headline without other evidence a conflict', () => {
    expect(analyzeTitle('Frigate docks in Djibouti').category).toBe('conflict');
  });
});
