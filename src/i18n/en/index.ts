import { bloodPressure } from './bloodPressure';
import { common } from './common';
import { doses } from './doses';
import { graphs } from './graphs';
import { health } from './health';
import { meals } from './meals';
import { medications } from './medications';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { reminders } from './reminders';
import { report } from './report';
import { settings } from './settings';
import { sync } from './sync';
import { today } from './today';
import { weight } from './weight';

export const en = {
  bloodPressure,
  common,
  doses,
  graphs,
  health,
  meals,
  medications,
  onboarding,
  profile,
  reminders,
  report,
  settings,
  sync,
  today,
  weight,
};
