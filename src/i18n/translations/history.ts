const en = {
  filter: {
    label: 'Filter by store',
    allStores: 'All stores',
    clear: 'Show all stores',
    hint: 'Shows only this store',
  },
  totals: {
    saved: 'Total saved',
    currentYear: 'This year',
    items: 'Bottles & cans',
  },
  previousYear: 'Earlier year',
  nextYear: 'Later year',
  chart: {
    label: 'Chart',
    month: 'By month',
    store: 'By store',
    monthLabel: 'Redeemed by month',
    storeLabel: 'Share by store: {{shares}}',
    share: '{{name}} {{percent}}%',
    failed: 'The chart can’t be shown. Your receipts are not affected.',
  },
  redeemedOn: 'redeemed on {{date}}',
  empty: {
    title: 'Nothing redeemed yet',
    message:
      'Mark a receipt as redeemed at the till, and see here what your bottles have brought in.',
    openWallet: 'Go to Wallet',
  },
  emptyFilter: {
    title: 'Nothing redeemed here yet',
    store: 'You haven’t redeemed a receipt from {{name}} yet.',
    noStore: 'You haven’t redeemed a receipt without a store.',
  },
};

const de: typeof en = {
  filter: {
    label: 'Nach Markt filtern',
    allStores: 'Alle Märkte',
    clear: 'Alle Märkte zeigen',
    hint: 'Zeigt nur diesen Markt',
  },
  totals: {
    saved: 'Gesamt gespart',
    currentYear: 'Dieses Jahr',
    items: 'Flaschen & Dosen',
  },
  previousYear: 'Früheres Jahr',
  nextYear: 'Späteres Jahr',
  chart: {
    label: 'Diagramm',
    month: 'Nach Monat',
    store: 'Nach Markt',
    monthLabel: 'Eingelöst nach Monat',
    storeLabel: 'Anteil nach Markt: {{shares}}',
    share: '{{name}} {{percent}} %',
    failed:
      'Das Diagramm lässt sich nicht anzeigen. Deine Bons sind nicht betroffen.',
  },
  redeemedOn: 'eingelöst am {{date}}',
  empty: {
    title: 'Noch nichts eingelöst',
    message:
      'Markiere einen Bon an der Kasse als eingelöst und sieh hier, was dir dein Pfand gebracht hat.',
    openWallet: 'Zu deinen Bons',
  },
  emptyFilter: {
    title: 'Hier noch nichts eingelöst',
    store: 'Du hast noch keinen Bon von {{name}} eingelöst.',
    noStore: 'Du hast noch keinen Bon ohne Markt eingelöst.',
  },
};

export const history = {en, de};
