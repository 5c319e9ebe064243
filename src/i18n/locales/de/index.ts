import auth from './auth.json';
import bookings from './bookings.json';
import common from './common.json';
import errors from './errors.json';
import glossary from './glossary.json';
import map from './map.json';
import media from './media.json';
import notifications from './notifications.json';
import platform from './platform.json';
import profile from './profile.json';
import scanner from './scanner.json';
import search from './search.json';
import seminar from './seminar.json';
import settings from './settings.json';
import watchlist from './watchlist.json';

export const de = {
  auth,
  bookings,
  common,
  errors,
  glossary,
  map,
  media,
  notifications,
  platform,
  profile,
  scanner,
  search,
  seminar,
  settings,
  watchlist,
};
