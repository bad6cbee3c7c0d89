import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Store} from '../types/store';

export const storesSlice = createSlice({
  name: 'stores',
  initialState: [] as Store[],
  reducers: {
    /** Adds the store, or replaces the one with the same id. */
    storeSaved(stores, {payload: store}: PayloadAction<Store>) {
      const index = stores.findIndex(({id}) => id === store.id);
      if (index === -1) {
        stores.push(store);
      } else {
        stores[index] = store;
      }
    },
    storeDeleted(stores, {payload: storeId}: PayloadAction<string>) {
      return stores.filter(store => store.id !== storeId);
    },
  },
});

export const {storeSaved, storeDeleted} = storesSlice.actions;
