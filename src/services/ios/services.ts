import type { Services } from '../services';
import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { cloudBackup } from './cloudBackup';
import { createId } from './createId';
import { clipboard, dialogs, haptics } from './feedback';
import { fileTransfer } from './fileTransfer';
import { geocoder } from './geocoder';
import { getDeviceId } from './getDeviceId';
import { linkSource, urlOpener } from './linking';
import { locationProvider } from './locationProvider';
import { storage } from './storage';

export const services: Services = {
  storage,
  clock,
  locationProvider,
  geocoder,
  urlOpener,
  linkSource,
  appLifecycle,
  cloudBackup,
  fileTransfer,
  dialogs,
  clipboard,
  haptics,
  createId,
  getDeviceId,
};
