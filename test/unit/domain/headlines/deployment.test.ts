import { analyzeTitle } from './analyzeTitle';

describe('deployment', () => {
  it.each([
    ['Spain sends frigate to Red Sea', 'warship', 'Red Sea'],
    ['Dutch F-35s Arrive In Estonia', 'fighter', 'Estonia'],
    ['Regional force deploys attack helicopters to Chad', 'helicopter', 'Chad'],
    [
      'Army moves Patriots to Romania to protect Moldova',
      'airDefense',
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
    ['Chad rejects talks, sends tanks to help Niger', 'armor', 'Niger'],
    ['Latvia sends soldiers to Belarus border', 'troops', 'Latvia'],
    ['Canada sends soldiers to Belarus border', 'troops', 'Belarus border'],
    ['Ecuador deploys army after prison riots', 'troops', 'Ecuador'],
    ['Latvia welcomes Canadian tanks', 'armor', 'Latvia'],
    ['Destroyer sets sail for Guam', 'warship', 'Guam'],
    ['Norwegian F-35As land in Iceland', 'fighter', 'Iceland'],
    ['Bombers fly over Finland', 'bomber', 'Finland'],
    [
      'Chile sends marines to Haiti to rescue wounded nurses',
      'troops',
      'Haiti',
    ],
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
    ['a ground assault', 'Tanks roll into Khan Younis'],
    ['history', 'Eighty years ago, marines landed in Iceland'],
    ['a fire brigade', 'Fire brigade rushes to Lyon warehouse'],
    ['an incursion', 'Warplanes cross into Estonian airspace'],
    ['a question', 'Is Spain sending troops to Mali?'],
    ['police', 'Riot police deployed in Lyon'],
    ['a reaction', 'Cuba condemns frigate visit to Jamaica'],
    ['military aid', 'Belgium sends howitzers to Ukraine'],
    ['a missile in flight', 'Missile lands in Jordan'],
    ['a mass attack', 'Missiles used in mass attack on Odesa'],
    ['an agreement', 'Rival forces reach truce in Libya'],
    ['a civilian aircraft', 'Passenger aircraft lands in Malta'],
    ['a civilian namesake of an asset', 'Submarine cable reaches Tonga'],
    ['an army that sends no unit', 'Army sends new boots to Alaska'],
  ])('is null for %s', (_description, title) => {
    expect(analyzeTitle(title).deployment).toBeNull();
  });

  it.each(['Middle East', 'Europe'])(
    'in the vague area "%s" gives the event no location',
    area => {
      expect(analyzeTitle(`US sends bombers to ${area}`)).toMatchObject({
        deployment: { location: { name: area } },
        location: null,
      });
    },
  );

  it('makes a headline without other evidence a conflict', () => {
    expect(analyzeTitle('Frigate docks in Djibouti').category).toBe('conflict');
  });
});

describe('operatorCode', () => {
  it.each([
    ['China sends warships to Taiwan Strait', 'CN'],
    ['US deploys destroyer to Taiwan Strait', 'US'],
    ['Latvia welcomes Canadian tanks', 'CA'],
    ['Troops from Kenya arrive in Haiti', 'KE'],
    ['Somalia: Egyptian troops arrive', 'EG'],
    ['Beijing sends frigate to Red Sea', 'CN'],
    ['Chad confirms sending troops to Niger', 'TD'],
    ['HMS Example docks in Singapore', 'GB'],
    ['NATO sends jets to Estonia', 'NATO'],
    ['Bombers fly over Finland', null],
  ])('of "%s" is %s', (title, operatorCode) => {
    expect(analyzeTitle(title).deployment).toMatchObject({ operatorCode });
  });
});
