import {DEFAULT_REMINDER_SETTINGS} from '../../domain/recordSchemas';
import type {AppThunk} from '../types';
import {getChannelName, getPlanFromWallet} from './reminderPlan';
import {reminderSettingsChanged} from './reminderSettingsSlice';
import {permissionAnswered, schedulingFailed} from './reminderStatusSlice';

const TEST_NOTIFICATION_ID = 'reminder-test';

function requestPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {notifications}) => {
    const permission = await notifications.requestPermission();
    dispatch(permissionAnswered(permission));
    return permission === 'granted';
  };
}

/** Requests notification permission, and turns reminders on only if it is granted. Resolves with whether they are on. */
export function enableReminders(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const isGranted = await dispatch(requestPermission()).catch(() => {
      dispatch(schedulingFailed());
      return false;
    });
    if (!isGranted) {
      dispatch(reminderSettingsChanged({enabled: false}));
      return false;
    }
    const {weekdays} = getState().reminderSettings;
    dispatch(
      reminderSettingsChanged({
        enabled: true,
        weekdays:
          weekdays.length > 0 ? weekdays : DEFAULT_REMINDER_SETTINGS.weekdays,
        isOfferDismissed: true,
      }),
    );
    return true;
  };
}

/** Displays the current reminder at once, whether or not reminders are on. */
export function sendTestReminder(): AppThunk<
  Promise<'sent' | 'blocked' | 'failed'>
> {
  return async (dispatch, getState, {notifications, locale}) => {
    try {
      if (!(await dispatch(requestPermission()))) {
        return 'blocked';
      }
      const {content} = getPlanFromWallet(getState(), locale);
      await notifications.createChannel(getChannelName(content.language));
      await notifications.displayNotification(TEST_NOTIFICATION_ID, content);
      return 'sent';
    } catch {
      return 'failed';
    }
  };
}
