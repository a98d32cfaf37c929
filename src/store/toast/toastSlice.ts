import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ToastState {
  /** A new object per toast, so that a repeated message restarts the timeout. */
  current: { message: string } | null;
}

const initialState: ToastState = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<string>) {
      state.current = { message: payload };
    },
    toastExpired(state) {
      state.current = null;
    },
  },
  selectors: { selectToast: (state) => state.current },
});

export const { toastShown, toastExpired } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
