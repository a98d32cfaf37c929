import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import type { ForegroundGuard } from './device/createForegroundGuard';
import type { FixSource } from './location/createFixSource';
import type { Persistence } from './persistence/createPersistence';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The thunk argument: the services, and the stateful objects that one store builds on them. */
export interface ThunkContext extends Services {
  persistence: Persistence;
  fixSource: FixSource;
  /** The guard of the latest trigger's run. */
  latestRun: { guard?: ForegroundGuard };
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
