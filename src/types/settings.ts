export type Language = 'de' | 'en';
export type Country = 'DE' | 'AT';

export interface AppSettings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  country: Country;
  /** The level to restore. Set only while the Redeem view holds maximum brightness. */
  lastBrightness: number | null;
}

export interface ReminderSettings {
  enabled: boolean;
  /** ISO weekdays: Monday is 1 and Sunday is 7. */
  weekdays: number[];
  /** Local time as `HH:mm`. */
  time: string;
  scheduledIds: string[];
  /** Whether the Wallet's one-time offer of reminders was dismissed, or reminders have been on. */
  isOfferDismissed: boolean;
}
