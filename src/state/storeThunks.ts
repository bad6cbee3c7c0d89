import type {StoreContent} from '../domain/storeForm';
import {exceedsStorageLimit} from '../domain/wallet';
import {selectStoreById} from './selectors';
import {storeSaved} from './storesSlice';
import type {AppThunk} from './types';

/**
 * Adds a store, or replaces the content of the one with `storeId`.
 * Returns false, and changes nothing, if the wallet would exceed its storage limit.
 */
export function saveStore(
  content: StoreContent,
  storeId: string,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const createdAt =
      selectStoreById(state, storeId)?.createdAt ?? new Date().toISOString();
    const store = {...content, id: storeId, createdAt};
    const stores = [...state.stores.filter(({id}) => id !== storeId), store];
    if (exceedsStorageLimit({...state, stores})) {
      return false;
    }
    dispatch(storeSaved(store));
    return true;
  };
}
