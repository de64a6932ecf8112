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
  oglCanada: {
    name: 'Open Government Licence – Canada',
    url: 'https://open.canada.ca/en/open-government-licence-canada',
  },
  unicode: {
    name: 'Unicode License v3',
    url: 'https://www.unicode.org/license.txt',
  },
};

export const MARKET_PROVIDER_URLS = {
  yahoo: 'https://finance.yahoo.com',
  coingecko: 'https://www.coingecko.com',
  portwatch: 'https://portwatch.imf.org',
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
      { id: 'yahoo', name: 'Yahoo Finance', url: MARKET_PROVIDER_URLS.yahoo, license: null },
      { id: 'coingecko', name: 'CoinGecko', url: MARKET_PROVIDER_URLS.coingecko, license: null },
      { id: 'portwatch', name: 'IMF PortWatch', url: MARKET_PROVIDER_URLS.portwatch, license: null },
      { id: 'us-advisories', name: 'U.S. Department of State', url: 'https://travel.state.gov/', license: null },
      { id: 'canada-advisories', name: 'Government of Canada', url: 'https://travel.gc.ca/', license: LICENSES.oglCanada },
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
