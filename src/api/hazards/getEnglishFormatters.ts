import { getCountryName } from '../../domain/geo/countries';
import { createI18n } from '../../i18n/createI18n';
import { createHazardFormatters } from '../../i18n/hazardFormatters';
import { createLazyGetter } from '../../utils/createLazyGetter';

const THOUSANDS_PATTERN = /\B(?=(?:\d{3})+$)/g;

/**
 * Composes the stored text of a hazard, which search and story matching read.
 * It is the same on every phone, so it depends on no locale data of the device.
 */
export const getEnglishFormatters = createLazyGetter(() =>
  createHazardFormatters(createI18n('en').t, {
    formatNumber: (value, fractionDigits = 0) =>
      value.toFixed(fractionDigits).replace(THOUSANDS_PATTERN, ','),
    formatSentences: sentences => sentences.join(' '),
    formatCountry: countryCode => getCountryName(countryCode, 'en'),
    formatFullUtcDate: time =>
      new Date(time).toUTCString().slice(5, 16).replace(/^0/, ''),
  }),
);
