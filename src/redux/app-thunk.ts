import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from './root-state';
import type { ThunkServices } from './thunk-services';

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
