import type { TFunction } from 'i18next';
import { getCountryName } from '../domain/geo/countries';
import { getAreaName } from '../domain/locations/areaNames';
import { getCityName } from '../domain/locations/locationNames';
import type { WorldEvent } from '../types/event.types';
import type { Language } from '../types/user.types';
import { createAdvisoryFormatters } from './advisoryFormatters';
import { createDateFormatters } from './dateFormatters';
import { createHazardFormatters } from './hazardFormatters';
import { createRowFormatters } from './rowFormatters';

/** The Spanish conjunction "y" becomes "e" before this sound: "Siria e Irak". */
const LEADING_I_PATTERN = /^h?[ií]/i;

/** The English country names that take "the" within a sentence. */
const ARTICLE_COUNTRY_PATTERN =
  /^(?:United|DR|Netherlands|Philippines|Bahamas|Maldives|Gambia)\b|Republic|Islands/;

export const createFormatters = (
  t: TFunction,
  language: Language,
  uses24HourClock: boolean,
) => {
  // Constructing an Intl.NumberFormat is a slow native call on Hermes.
  const numberFormats: Intl.NumberFormat[] = [];

  const formatNumber = (value: number, fractionDigits = 0): string => {
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return numberFormats[fractionDigits].format(value);
  };

  /** "+2.31" or "−0.62". A value that rounds to zero has no sign. */
  const formatSignedNumber = (value: number, fractionDigits = 0): string => {
    const magnitude = formatNumber(Math.abs(value), fractionDigits);
    if (Number(value.toFixed(fractionDigits)) === 0) {
      return magnitude;
    }
    return `${value > 0 ? '+' : '−'}${magnitude}`;
  };

  /** "Odesa, Kharkiv and Sumy" */
  const formatList = (items: readonly string[]): string => {
    if (items.length < 2) {
      return items.join('');
    }
    const last = items[items.length - 1];
    return t(
      LEADING_I_PATTERN.test(last) ? 'common.listEndBeforeI' : 'common.listEnd',
      { first: items.slice(0, -1).join(t('common.listSeparator')), last },
    );
  };

  /** Chinese has no space between sentences. */
  const formatSentences = ([
    firstSentence = '',
    ...rest
  ]: readonly string[]): string =>
    rest.reduce(
      (first, second) => t('common.sentencePair', { first, second }),
      firstSentence,
    );

  const formatCountry = (countryCode: string): string =>
    getCountryName(countryCode, language);

  /** "Sudan" or "the United States". Only English adds an article. */
  const formatCountryInSentence = (countryCode: string): string => {
    const country = formatCountry(countryCode);
    return ARTICLE_COUNTRY_PATTERN.test(country)
      ? t('feed.folds.countryWithArticle', { country })
      : country;
  };

  const formatAreaName = (name: string): string => getAreaName(name, language);

  /** "Odesa, Ukraine", "Ukraine" or "Red Sea". Null if both fields are null. */
  const formatLocation = ({
    locationName,
    countryCode,
  }: Pick<WorldEvent, 'locationName' | 'countryCode'>): string | null => {
    if (countryCode === null) {
      return locationName && formatAreaName(locationName);
    }
    const country = formatCountry(countryCode);
    const isCountryOnly =
      locationName === null ||
      locationName === getCountryName(countryCode, 'en');
    return isCountryOnly
      ? country
      : t('feed.row.nameAndCountry', {
          name: getCityName(locationName, countryCode, language),
          country,
        });
  };

  const baseFormatters = {
    ...createDateFormatters(t, language, uses24HourClock),
    formatNumber,
    formatSignedNumber,
    formatList,
    formatAreaName,
    formatSentences,
    formatCountry,
    formatCountryInSentence,
    formatLocation,
  };

  return {
    ...baseFormatters,
    ...createHazardFormatters(t, baseFormatters),
    ...createAdvisoryFormatters(t, baseFormatters),
    ...createRowFormatters(t, baseFormatters),
  };
};

export type Formatters = ReturnType<typeof createFormatters>;
