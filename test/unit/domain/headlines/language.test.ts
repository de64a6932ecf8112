import { analyzeTitle } from './analyzeTitle';

describe('a record in another language', () => {
  it('is not read with English terms', () => {
    expect(
      analyzeTitle('Coup d’envoi du festival de jazz au Mali', {
        language: 'fr-FR',
      }),
    ).toMatchObject({
      category: 'breaking',
      severity: 1,
      severityReason: 'unsupportedLanguage',
    });
  });

  it.each([
    ['fr', 'Coup d’envoi du festival de jazz au Mali', 'ML'],
    ['fr', 'Des frappes font douze morts au Liban', 'LB'],
    ['fr', 'L’Ukraine reçoit des générateurs', 'UA'],
    ['fr', 'Pluies en Côte d’Ivoire', 'CI'],
    ['es', 'España envía ayuda tras el sismo en Marruecos', 'MA'],
    ['de', 'Hochwasser in Österreich', 'AT'],
    ['zh', '印度尼西亚发生地震', 'ID'],
    ['fr', 'Le prix du pain augmente', null],
  ])('in %s, "%s", is located in %s', (language, title, expected) => {
    const { location } = analyzeTitle(title, { language });

    expect(location?.countryCode ?? null).toBe(expected);
  });
});

it.each(['en', 'EN-gb', undefined])(
  'analyses a record with the language %s',
  language => {
    expect(analyzeTitle('Floods hit Peru', { language }).category).toBe(
      'disaster',
    );
  },
);
