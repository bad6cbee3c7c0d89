import {isAnyOf} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {getActiveWeekdays} from '../../domain/reminderSchedule';
import {getTriggerId} from '../../domain/reminderTriggers';
import {hasRecords} from '../../domain/wallet';
import {
  appActivated,
  appDeactivated,
  appLaunched,
  walletReplaced,
} from '../appActions';
import type {RootState} from '../rootReducer';
import {selectOpenBalanceCents} from '../selectors';
import type {AppThunk, StartListening} from '../types';
import {reconcileReminders} from './reconcileReminders';
import {getPlanFromWallet} from './reminderPlan';
import {reminderSettingsChanged} from './reminderSettingsSlice';
import {
  permissionAnswered,
  permissionChecked,
  schedulingFailed,
  schedulingRetryRequested,
  schedulingSucceeded,
} from './reminderStatusSlice';

const isReconcileAction = isAnyOf(
  appLaunched,
  appActivated,
  // The last chance to update a trigger that was left alone while its delivery was pending.
  appDeactivated,
  walletReplaced,
  // iOS can refuse triggers until the permission is granted.
  permissionAnswered,
  schedulingRetryRequested,
);

function selectPlanInputs(state: RootState): unknown[] {
  const {enabled, weekdays, time} = state.reminderSettings;
  const {language} = state.appSettings;
  return [enabled, weekdays, time, language, selectOpenBalanceCents(state)];
}

const recordScheduledIds: AppThunk = (dispatch, getState) => {
  const settings = getState().reminderSettings;
  const scheduledIds = getActiveWeekdays(settings).map(getTriggerId);
  // An equal array would still write the whole wallet to storage.
  if (!shallowEqual(scheduledIds, settings.scheduledIds)) {
    dispatch(reminderSettingsChanged({scheduledIds}));
  }
};

export function startReminderListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appLaunched, appActivated),
    async effect(_action, {dispatch, extra: {notifications}}) {
      dispatch(permissionChecked(await notifications.getPermission()));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      isReconcileAction(action) ||
      !shallowEqual(selectPlanInputs(previousState), selectPlanInputs(state)),
    async effect(action, {dispatch, getState, extra: {notifications, locale}}) {
      try {
        await reconcileReminders(notifications, {
          loadPlan: async () => getPlanFromWallet(getState(), locale),
          isWalletDeleted:
            walletReplaced.match(action) && !hasRecords(action.payload),
        });
        dispatch(schedulingSucceeded());
        dispatch(recordScheduledIds);
      } catch {
        dispatch(schedulingFailed());
      }
    },
  });
}
