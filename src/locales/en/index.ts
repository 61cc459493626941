import { auth } from './auth';
import { common, errors, tabs } from './common';
import { ai, conflict, detail } from './detail';
import { actions, faults, form } from './form';
import { habits, insights, reviews } from './insights';
import { dashboard, journal, progress } from './journal';
import { settings, sync } from './settings';
import { charts, trade } from './trade';
import { transfer } from './transfer';

export const en = {
  actions,
  ai,
  auth,
  charts,
  common,
  conflict,
  dashboard,
  detail,
  errors,
  faults,
  form,
  habits,
  insights,
  journal,
  progress,
  reviews,
  settings,
  sync,
  tabs,
  trade,
  transfer,
};
