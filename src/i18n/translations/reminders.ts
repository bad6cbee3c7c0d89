const en = {
  title: 'Reminders',
  remindMe: 'Remind me',
  off: 'Off',
  interrupted: 'Needs attention',
  offHint: 'Off. Turn it on to be reminded.',
  next: 'Next: {{weekday}}, {{date}} at {{time}}',
  shoppingDays: 'Shopping days',
  everyDay: 'Every day',
  lastDayRequired: 'Keep at least one day, or turn reminders off.',
  time: 'Time',
  timeTitle: 'Reminder time',
  lateHint: 'To save battery, Android can show a reminder up to an hour late.',
  preview: 'Preview',
  sendTest: 'Send a test reminder',
  testResults: {
    sent: 'Test reminder sent',
    blocked: 'Allow notifications to get a test reminder.',
    failed: 'Couldn’t send the test reminder. Try again.',
  },
  weekdays: {
    day1: 'Monday',
    day2: 'Tuesday',
    day3: 'Wednesday',
    day4: 'Thursday',
    day5: 'Friday',
    day6: 'Saturday',
    day7: 'Sunday',
  },
  shortWeekdays: {
    day1: 'Mon',
    day2: 'Tue',
    day3: 'Wed',
    day4: 'Thu',
    day5: 'Fri',
    day6: 'Sat',
    day7: 'Sun',
  },
  notification: {
    channelName: 'Shopping-day reminders',
    title: 'Take your receipts along',
    balance: 'You have {{amount}} in open receipts',
    noBalance: 'No open receipts',
    unknownBalance: 'Check your open receipts before you go shopping',
  },
  allow: 'Allow',
  problems: {
    notRequested: {
      title: 'Notifications are not allowed yet',
      message: 'Allow them to get your reminders on this phone.',
    },
    denied: {
      title: 'Notifications are turned off',
      message:
        'Bonparat can only remind you if you allow its notifications in your phone’s settings.',
    },
    channelBlocked: {
      title: 'Reminders are blocked',
      message:
        'Turn on “Shopping-day reminders” in your phone’s notification settings.',
    },
    schedulingFailed: {
      title: 'Couldn’t update your reminders',
      message: 'They may be missing or out of date until this works again.',
    },
  },
  offer: {
    title: 'Never leave a receipt behind',
    message: 'Get a reminder with your open balance on the days you shop.',
    accept: 'Choose days',
    dismiss: 'No thanks',
  },
  openForm: {
    message: 'You haven’t saved this yet.',
    openWallet: 'Go to Wallet',
  },
};

const de: typeof en = {
  title: 'Erinnerungen',
  remindMe: 'Erinnere mich',
  off: 'Aus',
  interrupted: 'Bitte prüfen',
  offHint: 'Aus. Schalte sie ein, um erinnert zu werden.',
  next: 'Nächste: {{weekday}}, {{date}} um {{time}}',
  shoppingDays: 'Einkaufstage',
  everyDay: 'Täglich',
  lastDayRequired:
    'Behalte mindestens einen Tag oder schalte die Erinnerungen aus.',
  time: 'Uhrzeit',
  timeTitle: 'Uhrzeit der Erinnerung',
  lateHint:
    'Um Akku zu sparen, kann Android eine Erinnerung bis zu eine Stunde später anzeigen.',
  preview: 'Vorschau',
  sendTest: 'Test-Erinnerung senden',
  testResults: {
    sent: 'Test-Erinnerung gesendet',
    blocked: 'Erlaube Mitteilungen, um eine Test-Erinnerung zu bekommen.',
    failed: 'Die Test-Erinnerung wurde nicht gesendet. Versuch es noch einmal.',
  },
  weekdays: {
    day1: 'Montag',
    day2: 'Dienstag',
    day3: 'Mittwoch',
    day4: 'Donnerstag',
    day5: 'Freitag',
    day6: 'Samstag',
    day7: 'Sonntag',
  },
  shortWeekdays: {
    day1: 'Mo',
    day2: 'Di',
    day3: 'Mi',
    day4: 'Do',
    day5: 'Fr',
    day6: 'Sa',
    day7: 'So',
  },
  notification: {
    channelName: 'Erinnerungen an Einkaufstagen',
    title: 'Nimm deine Bons mit',
    balance: 'Du hast {{amount}} in offenen Bons',
    noBalance: 'Keine offenen Bons',
    unknownBalance: 'Schau vor dem Einkauf nach deinen offenen Bons',
  },
  allow: 'Erlauben',
  problems: {
    notRequested: {
      title: 'Mitteilungen sind noch nicht erlaubt',
      message: 'Erlaube sie, damit du auch auf diesem Handy erinnert wirst.',
    },
    denied: {
      title: 'Mitteilungen sind ausgeschaltet',
      message:
        'Bonparat kann dich nur erinnern, wenn du Mitteilungen in den Einstellungen deines Handys erlaubst.',
    },
    channelBlocked: {
      title: 'Erinnerungen sind blockiert',
      message:
        'Schalte „Erinnerungen an Einkaufstagen“ in den Einstellungen deines Handys ein.',
    },
    schedulingFailed: {
      title: 'Erinnerungen nicht aktualisiert',
      message:
        'Bis es wieder klappt, können sie ausbleiben oder veraltet sein.',
    },
  },
  offer: {
    title: 'Keinen Bon mehr vergessen',
    message: 'Lass dich an deinen Einkaufstagen an dein Pfand erinnern.',
    accept: 'Tage wählen',
    dismiss: 'Nein danke',
  },
  openForm: {
    message: 'Du hast noch nicht gespeichert.',
    openWallet: 'Zu deinen Bons',
  },
};

export const reminders = {en, de};
