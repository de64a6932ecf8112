import { getInstrument } from '../../../src/domain/markets/instrumentLists';
import { createI18n } from '../../../src/i18n/createI18n';
import { createFormatters } from '../../../src/i18n/formatters';
import { createMarketFormatters } from '../../../src/i18n/marketFormatters';
import type { Language } from '../../../src/types/user.types';

const getFormatters = (symbol: string, language: Language = 'en') => {
  const { t } = createI18n(language);
  return createMarketFormatters(
    t,
    createFormatters(t, language, true),
    getInstrument(symbol),
  );
};

it.each([
  ['^GSPC', 7012.5, 'en', '7,012.50'],
  ['ZW=F', 584.25, 'en', '584.25¢'],
  ['NG=F', 3.914, 'en', '$3.914'],
  ['XRP-USD', 0.9598, 'en', '$0.9598'],
  ['CL=F', -37.63, 'en', '−$37.63'],
  ['GC=F', 4318.2, 'de', '4.318,20\u00a0$'],
] as const)(
  'formats %s at %d in %s as %s',
  (symbol, price, language, expected) => {
    expect(getFormatters(symbol, language).formatPrice(price)).toBe(expected);
  },
);

it.each([
  [2.314, '+2.31%'],
  [-0.62, '−0.62%'],
  [-0.001, '0.00%'],
  [null, '—'],
])('formats a change of %p as %s', (changePct, expected) => {
  expect(getFormatters('BZ=F').formatPercent(changePct)).toBe(expected);
});

it('gives a price change the fraction digits of the price', () => {
  expect(getFormatters('BZ=F').formatPriceChange(4.612, 84.12)).toBe('+$4.61');
});

it('names the fund in the unit of a sector', () => {
  expect(getFormatters('XLE').formatUnit()).toBe(
    'USD per share of the XLE fund',
  );
});
