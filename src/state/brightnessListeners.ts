import {createAction} from '@reduxjs/toolkit';

import {createSerialQueue} from '../utils/createSerialQueue';
import {appLaunched} from './appActions';
import {appSettingsChanged} from './appSettingsSlice';
import type {AppDispatch, AppThunk, StartListening} from './types';

const MAX_BRIGHTNESS = 1;
// iOS reports the level as a float that can be slightly below the one that was set.
const MAX_BRIGHTNESS_THRESHOLD = 0.99;

export const maxBrightnessRequested = createAction('brightness/maxRequested');
export const maxBrightnessReleased = createAction('brightness/maxReleased');

type BrightnessTask = AppThunk<Promise<void>>;

const raiseBrightness: BrightnessTask = async (
  dispatch,
  getState,
  {display},
) => {
  // After a failed restore the screen is still at maximum, and the saved level is the right one.
  if (getState().appSettings.lastBrightness === null) {
    dispatch(
      appSettingsChanged({lastBrightness: await display.getBrightness()}),
    );
  }
  await Promise.all([
    display.setBrightness(MAX_BRIGHTNESS),
    display.setKeepAwake(true),
  ]);
};

const restoreBrightness: BrightnessTask = async (
  dispatch,
  getState,
  {display},
) => {
  const {lastBrightness} = getState().appSettings;
  if (lastBrightness !== null) {
    await Promise.all([
      display.restoreBrightness(lastBrightness),
      display.setKeepAwake(false),
    ]);
    dispatch(appSettingsChanged({lastBrightness: null}));
  }
};

// On iOS the level is device-wide and outlives a crash. A level that the user has set since then stays.
const recoverBrightness: BrightnessTask = async (
  dispatch,
  getState,
  {display},
) => {
  const {lastBrightness} = getState().appSettings;
  if (lastBrightness === null) {
    return;
  }
  dispatch(appSettingsChanged({lastBrightness: null}));
  if ((await display.getBrightness()) >= MAX_BRIGHTNESS_THRESHOLD) {
    await display.restoreBrightness(lastBrightness);
  }
};

export function startBrightnessListeners(startListening: StartListening): void {
  // Without the queue, a quick close and reopen would save the maximum as the level to restore.
  const enqueueTask = createSerialQueue();

  const createEffect =
    (task: BrightnessTask) =>
    (_action: unknown, {dispatch}: {dispatch: AppDispatch}): Promise<void> =>
      enqueueTask(() => dispatch(task));

  startListening({
    actionCreator: appLaunched,
    effect: createEffect(recoverBrightness),
  });
  startListening({
    actionCreator: maxBrightnessRequested,
    effect: createEffect(raiseBrightness),
  });
  startListening({
    actionCreator: maxBrightnessReleased,
    effect: createEffect(restoreBrightness),
  });
}
