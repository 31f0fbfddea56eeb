import {catalogueFile} from './strings/catalogueFile';
import {common} from './strings/common';
import {diary} from './strings/diary';
import {editor} from './strings/editor';
import {friends} from './strings/friends';
import {historyImport} from './strings/historyImport';
import {listings} from './strings/listings';
import {lists} from './strings/lists';
import {moderation} from './strings/moderation';
import {notifications} from './strings/notifications';
import {passkeys} from './strings/passkeys';
import {production} from './strings/production';
import {profile} from './strings/profile';
import {reviews} from './strings/reviews';
import {search} from './strings/search';
import {settings} from './strings/settings';
import {share} from './strings/share';
import {signIn} from './strings/signIn';
import {spreadsheet} from './strings/spreadsheet';
import {topFive} from './strings/topFive';
import {trip} from './strings/trip';
import {venue} from './strings/venue';
import {year} from './strings/year';

export const STRINGS = {
  catalogueFile,
  common,
  diary,
  editor,
  friends,
  historyImport,
  listings,
  lists,
  moderation,
  notifications,
  passkeys,
  production,
  profile,
  reviews,
  search,
  settings,
  share,
  signIn,
  spreadsheet,
  topFive,
  trip,
  venue,
  year,
};
