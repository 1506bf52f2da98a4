import { addListener } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from './app-thunk';
import type { RootState } from './root-state';
import type { AppStore } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Dispatching it runs an effect after each matching action, and returns the unsubscriber. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch>();
