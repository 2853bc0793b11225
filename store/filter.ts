import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_FILTER, type TimelineFilter } from '@/lib/timeline/filter';

export const filterSlice = createSlice({
  name: 'filter',
  initialState: NO_FILTER,
  reducers: {
    applyFilter: (state, { payload }: PayloadAction<TimelineFilter>) => ({ ...state, ...payload }),
  },
});

export const { applyFilter } = filterSlice.actions;
