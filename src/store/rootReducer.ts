import { combineSlices } from '@reduxjs/toolkit';
import { backupSlice } from './backup/backupSlice';
import { cloudBackupSlice } from './cloudBackup/cloudBackupSlice';
import { configurationSlice } from './configuration/configurationSlice';
import { deviceSlice } from './device/deviceSlice';
import { installedAppsSlice } from './device/installedAppsSlice';
import { addressSlice } from './location/addressSlice';
import { locationSlice } from './location/locationSlice';
import { storageSlice } from './persistence/storageSlice';
import { routingSlice } from './routing/routingSlice';
import { toastSlice } from './toast/toastSlice';

export const rootReducer = combineSlices(
  addressSlice,
  backupSlice,
  cloudBackupSlice,
  configurationSlice,
  deviceSlice,
  installedAppsSlice,
  locationSlice,
  routingSlice,
  storageSlice,
  toastSlice,
);
