import { randomUUID } from 'expo-crypto';
import Constants from 'expo-constants';

import { appState } from './appState';
import { authentication } from './authentication';
import { openDatabase } from './database';
import { datePicker } from './datePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { images } from './images';
import { links } from './links';
import { printer } from './printer';
import { screenPrivacy } from './screenPrivacy';
import { sharing } from './sharing';
import { storage } from './storage';

/** Everything that Expo modules provide. An entry point adds what needs a local native module. */
export const expoDevice = {
  appState,
  appVersion: Constants.expoConfig?.version,
  authentication,
  clock: { getNow: () => Date.now() },
  createId: randomUUID,
  datePicker,
  documentPicker,
  files,
  haptics,
  imagePicker,
  images,
  links,
  openDatabase: () => openDatabase('hearthbook.db'),
  printer,
  screenPrivacy,
  sharing,
  storage,
};
