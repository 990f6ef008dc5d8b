import { agreement } from './agreement';
import { apiErrors } from './api-errors';
import { auth } from './auth';
import { common } from './common';
import { credit } from './credit';
import { location } from './location';
import { map } from './map';
import { navigation } from './navigation';
import { offer } from './offer';
import { photos } from './photos';
import { procedure } from './procedure';
import { profile } from './profile';
import { route } from './route';
import { supervisor } from './supervisor';
import { sync } from './sync';
import { terms } from './terms';

export const en = {
  agreement,
  apiErrors,
  auth,
  common,
  credit,
  location,
  map,
  navigation,
  offer,
  photos,
  procedure,
  profile,
  route,
  supervisor,
  sync,
  terms,
};
