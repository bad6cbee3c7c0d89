import {startBrightnessListeners} from './brightnessListeners';
import {startPhotoListeners} from './photoListeners';
import {startReminderListeners} from './reminders/reminderListeners';
import type {StartListening} from './types';

/** Starts the side effects that may run only once the wallet has loaded. */
export function startFeatureListeners(startListening: StartListening): void {
  startBrightnessListeners(startListening);
  startPhotoListeners(startListening);
  startReminderListeners(startListening);
}
