import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RouteReason } from '../../domain/model/types';
import type { OpenFailure } from './openTarget';

export interface TargetFailure {
  type: OpenFailure;
  commandId: string;
  sceneId: string | null;
  /** Null when the command was opened directly, not by routing. */
  reason: RouteReason | null;
  isLocationUnavailable: boolean;
}

export type RouteFailure =
  | TargetFailure
  | { type: 'noRoute'; isLocationUnavailable: boolean }
  | { type: 'invalidLink' | 'unknownCommand' | 'loop' };

export type TriggerSource = 'go' | 'link';

interface RoutingState {
  /** False until storage has been read and a launch link has reached `openUrl`. */
  isLaunchComplete: boolean;
  isRunning: boolean;
  /** Link runs whose open has not settled. */
  pendingLinkCount: number;
  recentLinkTimesMs: number[];
  /** The outcome of the latest open if it failed; a new object per failure. */
  failure: RouteFailure | null;
}

const LOOP_WINDOW_MS = 10_000;
const MAX_LINK_RUNS_PER_WINDOW = 5;

const initialState: RoutingState = {
  isLaunchComplete: false,
  isRunning: false,
  pendingLinkCount: 0,
  recentLinkTimesMs: [],
  failure: null,
};

export const routingSlice = createSlice({
  name: 'routing',
  initialState,
  reducers: {
    launchCompleted(state) {
      state.isLaunchComplete = true;
    },
    runStarted(state, { payload }: PayloadAction<{ source: TriggerSource; nowMs: number }>) {
      state.isRunning = true;
      if (payload.source === 'link') {
        state.pendingLinkCount += 1;
        state.recentLinkTimesMs = [...state.recentLinkTimesMs, payload.nowMs].filter(
          (timeMs) => Math.abs(payload.nowMs - timeMs) < LOOP_WINDOW_MS,
        );
      }
    },
    runEnded(state) {
      state.isRunning = false;
    },
    linkSettled(state) {
      state.pendingLinkCount -= 1;
    },
    failureChanged(state, { payload }: PayloadAction<RouteFailure | null>) {
      state.failure = payload;
    },
  },
  selectors: {
    selectIsLaunchComplete: (state) => state.isLaunchComplete,
    selectIsRunning: (state) => state.isRunning,
    selectIsLinkPending: (state) => state.pendingLinkCount > 0,
    selectIsLinkLoop: (state) => state.recentLinkTimesMs.length > MAX_LINK_RUNS_PER_WINDOW,
    selectRouteFailure: (state) => state.failure,
  },
});

export const { launchCompleted, runStarted, runEnded, linkSettled, failureChanged } =
  routingSlice.actions;
export const {
  selectIsLaunchComplete,
  selectIsRunning,
  selectIsLinkPending,
  selectIsLinkLoop,
  selectRouteFailure,
} = routingSlice.selectors;
