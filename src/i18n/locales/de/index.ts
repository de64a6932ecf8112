import brief from './brief.json';
import common from './common.json';
import feed from './feed.json';
import map from './map.json';
import markets from './markets.json';
import overview from './overview.json';
import settings from './settings.json';
import theaters from './theaters.json';

export const de = {
  brief,
  common,
  feed,
  map,
  markets,
  overview,
  settings,
  theaters,
};
