import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Dependencies } from './dependencies';
import type { rootReducer } from './root-reducer';

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;

export type AppStartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Dependencies
>;
