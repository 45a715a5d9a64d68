import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_FILTERS, type AccountFilters } from './accountFilters';
import type { AccountSort } from './searchAccounts';

const initialState: { filters: AccountFilters; sort: AccountSort } = {
  filters: EMPTY_FILTERS,
  sort: 'name',
};

/** The filters and sort order that the accounts list and the map share. */
export const accountListSlice = createSlice({
  name: 'accountList',
  initialState,
  reducers: {
    filtersChanged(state, action: PayloadAction<Partial<AccountFilters>>) {
      Object.assign(state.filters, action.payload);
    },
    sortChanged(state, action: PayloadAction<AccountSort>) {
      state.sort = action.payload;
    },
  },
});

export const { filtersChanged, sortChanged } = accountListSlice.actions;
