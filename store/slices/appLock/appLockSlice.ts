// OWNER: trust
import { createSlice } from '@reduxjs/toolkit';

export const appLockSlice = createSlice({ name: 'appLock', initialState: {}, reducers: {} });
