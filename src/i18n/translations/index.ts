import type {Language} from '../../types/settings';
import {about} from './about';
import {backup} from './backup';
import {capture} from './capture';
import {common} from './common';
import {depositGuide} from './depositGuide';
import {history} from './history';
import {map} from './map';
import {receipt} from './receipt';
import {receiptForm} from './receiptForm';
import {recovery} from './recovery';
import {redeem} from './redeem';
import {reminders} from './reminders';
import {settings} from './settings';
import {stores} from './stores';
import {validation} from './validation';
import {wallet} from './wallet';

const SECTIONS = {
  about,
  backup,
  capture,
  common,
  depositGuide,
  history,
  map,
  receipt,
  receiptForm,
  recovery,
  redeem,
  reminders,
  settings,
  stores,
  validation,
  wallet,
};

export type Translations = {
  [Name in keyof typeof SECTIONS]: (typeof SECTIONS)[Name]['en'];
};

export function getTranslations(language: Language): Translations {
  const entries = Object.entries(SECTIONS).map(([name, section]) => [
    name,
    section[language],
  ]);
  return Object.fromEntries(entries);
}
