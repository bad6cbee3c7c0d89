import {createAction} from '@reduxjs/toolkit';

import type {Wallet} from '../types/wallet';

/** Dispatched once, after the stored wallet has loaded. */
export const appLaunched = createAction('app/launched');
export const appActivated = createAction('app/activated');
/** The app went to the background, or became `inactive` on iOS. */
export const appDeactivated = createAction('app/deactivated');

/** Replaces every persisted slice in one step. */
export const walletReplaced = createAction<Wallet>('app/walletReplaced');
