import { accountListSlice } from '../features/accounts/accountListSlice';
import { downloadsSlice } from '../features/downloads/downloadsSlice';

/** Feature state that is kept for the signed-in user across restarts. */
export const persistedReducers = { accountList: accountListSlice.reducer };

/** Feature state that is lost on restart. */
export const transientReducers = { downloads: downloadsSlice.reducer };
