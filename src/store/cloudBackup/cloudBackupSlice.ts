import { createSlice } from '@reduxjs/toolkit';

export const cloudBackupSlice = createSlice({
  name: 'cloudBackup',
  initialState: {},
  reducers: {},
});
