const LICENSES = {
  apache: {
    name: 'Apache 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
  bsd: {
    name: 'BSD 3-Clause',
    url: 'https://opensource.org/license/bsd-3-clause',
  },
  ccBy: {
    name: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  ccByNcSa: {
    name: 'CC BY-NC-SA 2.5',
    url: 'https://creativecommons.org/licenses/by-nc-sa/2.5/',
  },
  odbl: {
    name: 'Open Database License 1.0',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  ofl: { name: 'SIL OFL 1.1', url: 'https://openfontlicense.org/' },
  unicode: {
    name: 'Unicode License v3',
    url: 'https://www.unicode.org/license.txt',
  },
};

/** Each `id` is the key of a description under `settings.credits.descriptions`. */
// prettier-ignore
export const CREDIT_GROUPS = [
  {
    id: 'liveData',
    credits: [
      { id: 'gdelt', name: 'The GDELT Project', url: 'https://www.gdeltproject.org/', license: null },
      { id: 'usgs', name: 'U.S. Geological Survey', url: 'https://earthquake.usgs.gov/', license: null },
      { id: 'gdacs', name: 'GDACS', url: 'https://www.gdacs.org/', license: null },
      { id: 'eonet', name: 'NASA EONET', url: 'https://eonet.gsfc.nasa.gov/', license: null },
      { id: 'ioda', name: 'IODA', url: 'https://ioda.inetintel.cc.gatech.edu/', license: null },
      { id: 'dshield', name: 'DShield', url: 'https://www.dshield.org/', license: LICENSES.ccByNcSa },
      { id: 'yahoo', name: 'Yahoo Finance', url: 'https://finance.yahoo.com/', license: null },
      { id: 'coingecko', name: 'CoinGecko', url: 'https://www.coingecko.com/', license: null },
    ],
  },
  {
    id: 'geography',
    credits: [
      { id: 'geonames', name: 'GeoNames', url: 'https://www.geonames.org/', license: LICENSES.ccBy },
      { id: 'countries', name: 'mledoze/countries', url: 'https://github.com/mledoze/countries', license: LICENSES.odbl },
      { id: 'cldr', name: 'Unicode CLDR', url: 'https://cldr.unicode.org/', license: LICENSES.unicode },
      { id: 'naturalEarth', name: 'Natural Earth', url: 'https://www.naturalearthdata.com/', license: null },
      { id: 'visionscarto', name: 'Visionscarto', url: 'https://github.com/visionscarto/world-atlas', license: LICENSES.bsd },
    ],
  },
  {
    id: 'design',
    credits: [
      { id: 'inter', name: 'Inter', url: 'https://github.com/rsms/inter', license: LICENSES.ofl },
      { id: 'icons', name: 'Material Design Icons', url: 'https://pictogrammers.com/', license: LICENSES.apache },
    ],
  },
] as const;

export type Credit = (typeof CREDIT_GROUPS)[number]['credits'][number];
