// OWNER: surfaces
import { createSlice } from '@reduxjs/toolkit';

export const calendarSyncSlice = createSlice({ name: 'calendarSync', initialState: {}, reducers: {} });
