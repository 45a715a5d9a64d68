import { accounts } from './accounts';
import { admin } from './admin';
import { auth } from './auth';
import { calls } from './calls';
import { common } from './common';
import { dashboards } from './dashboards';
import { documents } from './documents';
import { home } from './home';
import { imports } from './imports';
import { insights } from './insights';
import { map } from './map';
import { notifications } from './notifications';
import { objectives } from './objectives';
import { photos } from './photos';
import { plan } from './plan';
import { profile } from './profile';
import { sales } from './sales';
import { savedFilters } from './savedFilters';
import { shelf } from './shelf';
import { surveys } from './surveys';
import { sync } from './sync';
import { teamVisits } from './teamVisits';
import { visits } from './visits';
import { voice } from './voice';

export const en = {
  accounts,
  admin,
  auth,
  calls,
  common,
  dashboards,
  documents,
  home,
  imports,
  insights,
  map,
  notifications,
  objectives,
  photos,
  plan,
  profile,
  sales,
  savedFilters,
  shelf,
  surveys,
  sync,
  teamVisits,
  visits,
  voice,
};
