import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { DEFAULT_PREFS } from '../config/prefs';

export const prefsSlice = createSlice({
  name: 'prefs',
  initialState: DEFAULT_PREFS,
  reducers: { changed: (_, { payload }) => payload },
});

export const usePrefs = () => useSelector((state) => state.prefs);
