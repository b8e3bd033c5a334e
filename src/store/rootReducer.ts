import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { deviceSlice } from './deviceSlice';
import { sessionSlice } from './sessionSlice';
import { syncStatusSlice } from './syncStatusSlice';
import { reduceUserData } from './userData';

export const rootReducer = combineSlices(baseApi, deviceSlice, sessionSlice, syncStatusSlice, {
  userData: reduceUserData,
});
