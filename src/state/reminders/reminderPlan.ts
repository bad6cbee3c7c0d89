import {resolveLanguage} from '../../domain/locale';
import {formatAmount} from '../../domain/money';
import type {
  ReminderContent,
  ReminderPlan,
  ReminderTrigger,
} from '../../domain/reminderTriggers';
import {getI18n} from '../../i18n/getI18n';
import type {LocaleService} from '../../services/LocaleService';
import type {Language} from '../../types/settings';
import type {Wallet} from '../../types/wallet';
import {selectOpenBalanceCents} from '../selectors';

function getBodyKey(
  balanceCents: number | null,
): 'balance' | 'noBalance' | 'unknownBalance' {
  if (balanceCents === null) {
    return 'unknownBalance';
  }
  return balanceCents === 0 ? 'noBalance' : 'balance';
}

/** `balanceCents` is null if the wallet cannot be loaded. */
export function getReminderContent(
  language: Language,
  balanceCents: number | null,
): ReminderContent {
  const {t} = getI18n(language);
  return {
    language,
    title: t('reminders.notification.title'),
    body: t(`reminders.notification.${getBodyKey(balanceCents)}`, {
      amount: formatAmount(balanceCents ?? 0, language),
    }),
  };
}

export function getChannelName(language: Language): string {
  return getI18n(language).t('reminders.notification.channelName');
}

export function getPlanFromWallet(
  wallet: Wallet,
  locale: LocaleService,
): ReminderPlan {
  const language = resolveLanguage(
    wallet.appSettings.language,
    locale.getLanguageCodes(),
  );
  return {
    schedule: wallet.reminderSettings,
    content: getReminderContent(language, selectOpenBalanceCents(wallet)),
  };
}

/** Continues the days, time and language of `triggers` with the generic text. Returns null if there are none. */
export function getPlanFromTriggers(
  triggers: ReminderTrigger[],
): ReminderPlan | null {
  if (triggers.length === 0) {
    return null;
  }
  const [{time, language}] = triggers;
  const weekdays = triggers.map(({weekday}) => weekday);
  return {
    schedule: {enabled: true, weekdays, time},
    content: getReminderContent(language, null),
  };
}
