import type { TFunction } from 'i18next';
import type {
  InstrumentDefinition,
  InstrumentUnit,
} from '../config/instruments';
import {
  getChangeBasis,
  PERCENT_FRACTION_DIGITS,
} from '../domain/markets/priceChange';
import type { QuoteState } from '../domain/markets/quoteState';
import type { Quote } from '../types/market.types';
import type { Formatters } from './formatters';

const DENOMINATIONS = {
  points: 'points',
  usd: 'dollars',
  usdPerBarrel: 'dollars',
  usdPerMmbtu: 'dollars',
  usdPerOunce: 'dollars',
  usdPerPound: 'dollars',
  usCentsPerBushel: 'cents',
} as const satisfies Record<InstrumentUnit, string>;

const MIN_ROUNDED_PRICE = 1000;

/** Below this price, commodities and coins trade in fractions of a cent. */
const MIN_WHOLE_CENT_PRICE = 10;
const LOW_PRICE_FRACTION_DIGITS = {
  index: 2,
  commodity: 3,
  crypto: 4,
  sector: 2,
};

/** Creates the formatters for the name, prices and changes of one instrument. */
export const createMarketFormatters = (
  t: TFunction,
  { formatCountry, formatNumber, formatSignedNumber }: Formatters,
  instrument: InstrumentDefinition,
) => {
  const { countryCode, group, id, symbol, unit } = instrument;
  const name = t(`markets.instruments.${id}`);

  const getFractionDigits = (price: number): number =>
    Math.abs(price) < MIN_WHOLE_CENT_PRICE
      ? LOW_PRICE_FRACTION_DIGITS[group]
      : 2;

  /** "$84.12", "584.25¢", or "7,012.50" for an index. */
  const formatPrice = (
    price: number,
    fractionDigits = getFractionDigits(price),
  ): string =>
    t(`markets.amounts.${DENOMINATIONS[unit]}`, {
      sign: price < 0 ? '−' : '',
      value: formatNumber(Math.abs(price), fractionDigits),
    });

  /** "+$4.61", with as many digits as `price` has. */
  const formatPriceChange = (amount: number, price: number): string => {
    const fractionDigits = getFractionDigits(price);
    const roundedAmount = Number(amount.toFixed(fractionDigits));
    const plusSign = roundedAmount > 0 ? '+' : '';
    return plusSign + formatPrice(roundedAmount, fractionDigits);
  };

  /** "+2.31%", or a dash for an unknown change. */
  const formatPercent = (changePct: number | null): string =>
    changePct === null
      ? '—'
      : t('markets.amounts.percent', {
          value: formatSignedNumber(changePct, PERCENT_FRACTION_DIGITS),
        });

  /** "+2.31% since previous close" */
  const formatDayChange = ({ changePct }: Quote): string =>
    changePct === null
      ? t('markets.change.unknown')
      : t(`markets.change.${getChangeBasis(instrument)}`, {
          change: formatPercent(changePct),
        });

  /** "USD per barrel". A sector's price is that of a fund, so its unit names the fund. */
  const formatUnit = (): string =>
    group === 'sector'
      ? t('markets.units.fundShare', { symbol })
      : t(`markets.units.${unit}`);

  const formatSubtitle = (): string => {
    if (countryCode !== null) {
      return formatCountry(countryCode);
    }
    if (group === 'crypto') {
      return symbol.replace('-', '/');
    }
    return group === 'sector' ? t('markets.fund', { symbol }) : formatUnit();
  };

  const formatAccessibilityLabel = (state: QuoteState): string => {
    const details =
      state.status === 'quoted'
        ? [
            formatPrice(state.quote.price),
            formatUnit(),
            formatDayChange(state.quote),
            state.isDelayed && t('markets.delayed'),
            state.isSourceStale && t('common.staleSource'),
          ]
        : [
            t(
              state.status === 'sample'
                ? 'markets.sample.description'
                : 'common.loading',
            ),
          ];
    return [name, ...details].filter(Boolean).join('. ');
  };

  return {
    name,
    formatPrice,
    /** "$4,318", for a third of the screen's width. */
    formatShortPrice: (price: number) =>
      price >= MIN_ROUNDED_PRICE ? formatPrice(price, 0) : formatPrice(price),
    /** "84.12", for text that states the unit. */
    formatBarePrice: (price: number) =>
      formatNumber(price, getFractionDigits(price)),
    formatPriceChange,
    formatPercent,
    formatDayChange,
    formatUnit,
    formatSubtitle,
    formatAccessibilityLabel,
  };
};
