import alerts from './alerts.json';
import backup from './backup.json';
import bookmarks from './bookmarks.json';
import brief from './brief.json';
import common from './common.json';
import coverage from './coverage.json';
import credits from './credits.json';
import feed from './feed.json';
import hazards from './hazards.json';
import item from './item.json';
import locations from './locations.json';
import map from './map.json';
import markets from './markets.json';
import overview from './overview.json';
import settings from './settings.json';
import severity from './severity.json';
import shipping from './shipping.json';
import sources from './sources.json';
import theaters from './theaters.json';
import watchlist from './watchlist.json';

export default {
  common,
  overview,
  brief,
  map,
  feed: { ...feed, ...bookmarks, ...item },
  theaters,
  markets,
  settings: { ...settings, ...sources, ...credits },
  severity,
  hazards,
  shipping,
  coverage,
  locations,
  watchlist,
  alerts,
  backup,
};
