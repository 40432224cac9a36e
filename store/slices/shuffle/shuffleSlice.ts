// OWNER: resurface
import { createSlice } from '@reduxjs/toolkit';

export const shuffleSlice = createSlice({ name: 'shuffle', initialState: {}, reducers: {} });
