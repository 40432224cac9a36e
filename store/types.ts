import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** In an effect, `listenerApi.extra` holds the services. */
export type StartListening = TypedStartListening<RootState, AppDispatch, Services>;
