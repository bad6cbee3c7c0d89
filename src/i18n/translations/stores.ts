const en = {
  newTitle: 'New store',
  editTitle: 'Edit store',
  add: 'Add store',
  noOpenReceipts: 'No open receipts',
  empty: {
    title: 'No stores yet',
    message:
      'Add the stores where you return bottles to sort your receipts and find your way back.',
  },
  name: 'Name',
  namePlaceholder: 'Name of the store',
  nameExists:
    'You already have a store with this name. Add an address to tell the branches apart.',
  suggestion: 'Suggestion: {{name}}',
  color: 'Color',
  colorCode: 'Color code',
  colors: {
    red: 'Red',
    deepOrange: 'Dark orange',
    orange: 'Orange',
    yellow: 'Yellow',
    lightGreen: 'Light green',
    green: 'Green',
    teal: 'Teal',
    lightBlue: 'Light blue',
    blue: 'Blue',
    indigo: 'Indigo',
    purple: 'Purple',
    blueGrey: 'Blue gray',
  },
  location: {
    label: 'Location (optional)',
    none: 'No location',
    pinned: 'Pinned on the map',
    remove: 'Remove location',
    useCurrent: 'Use my current location',
    address: 'Address (optional)',
    addressHint: 'Tells branches apart. It doesn’t move the pin.',
    failures: {
      denied: {
        title: 'No location access',
        message: 'Search for the store instead, or allow access in Settings.',
      },
      unavailable: {
        title: 'Location not found',
        message: 'Check that location is turned on, or search for the store.',
      },
    },
  },
  search: {
    label: 'Search for a store or address',
    placeholder: 'Store, street or town',
    clear: 'Clear search',
    running: 'Searching…',
    hint: 'Pick a result, or save your text as the address.',
    fallback:
      'You can save your text as the address, or use your current location.',
    failures: {
      notFound: 'Nothing found',
      offline: 'You’re offline',
      notConfigured: 'This version has no search',
      unavailable: 'Search isn’t responding',
      cancelled: 'Search cancelled',
    },
  },
  deletion: {
    action: 'Delete store',
    title: 'Delete this store?',
    message: '{{name}} will be deleted for good.',
    redeemed_one:
      'Its redeemed receipt stays in your history under “No store”.',
    redeemed_other:
      'Its {{count}} redeemed receipts stay in your history under “No store”.',
    blockedTitle: 'This store can’t be deleted yet',
    blocked_one:
      'It still has {{count}} open receipt. Redeem it, delete it or move it to another store first.',
    blocked_other:
      'It still has {{count}} open receipts. Redeem them, delete them or move them to another store first.',
  },
};

const de: typeof en = {
  newTitle: 'Neuer Markt',
  editTitle: 'Markt bearbeiten',
  add: 'Markt hinzufügen',
  noOpenReceipts: 'Keine offenen Bons',
  empty: {
    title: 'Noch keine Märkte',
    message:
      'Leg die Märkte an, in denen du Leergut abgibst. So sortierst du deine Bons und findest wieder hin.',
  },
  name: 'Name',
  namePlaceholder: 'Name des Markts',
  nameExists:
    'Du hast schon einen Markt mit diesem Namen. Mit einer Adresse kannst du die Filialen unterscheiden.',
  suggestion: 'Vorschlag: {{name}}',
  color: 'Farbe',
  colorCode: 'Farbcode',
  colors: {
    red: 'Rot',
    deepOrange: 'Dunkelorange',
    orange: 'Orange',
    yellow: 'Gelb',
    lightGreen: 'Hellgrün',
    green: 'Grün',
    teal: 'Petrol',
    lightBlue: 'Hellblau',
    blue: 'Blau',
    indigo: 'Indigo',
    purple: 'Lila',
    blueGrey: 'Blaugrau',
  },
  location: {
    label: 'Standort (optional)',
    none: 'Kein Standort',
    pinned: 'Auf der Karte markiert',
    remove: 'Standort entfernen',
    useCurrent: 'Meinen Standort nutzen',
    address: 'Adresse (optional)',
    addressHint: 'Unterscheidet Filialen. Die Markierung bleibt, wo sie ist.',
    failures: {
      denied: {
        title: 'Kein Standortzugriff',
        message:
          'Such nach dem Markt oder erlaube den Zugriff in den Einstellungen.',
      },
      unavailable: {
        title: 'Standort nicht gefunden',
        message:
          'Prüfe, ob die Ortung eingeschaltet ist, oder such nach dem Markt.',
      },
    },
  },
  search: {
    label: 'Markt oder Adresse suchen',
    placeholder: 'Markt, Straße oder Ort',
    clear: 'Suche leeren',
    running: 'Suche läuft …',
    hint: 'Wähle einen Treffer oder speichere deinen Text als Adresse.',
    fallback:
      'Du kannst deinen Text als Adresse speichern oder deinen Standort nutzen.',
    failures: {
      notFound: 'Nichts gefunden',
      offline: 'Du bist offline',
      notConfigured: 'Diese Version hat keine Suche',
      unavailable: 'Die Suche antwortet nicht',
      cancelled: 'Suche abgebrochen',
    },
  },
  deletion: {
    action: 'Markt löschen',
    title: 'Diesen Markt löschen?',
    message: '{{name}} wird endgültig gelöscht.',
    redeemed_one: 'Der eingelöste Bon bleibt im Verlauf unter „Ohne Markt“.',
    redeemed_other:
      'Die {{count}} eingelösten Bons bleiben im Verlauf unter „Ohne Markt“.',
    blockedTitle: 'Löschen geht noch nicht',
    blocked_one:
      'Dieser Markt hat noch {{count}} offenen Bon. Löse ihn zuerst ein, lösche ihn oder ordne ihn einem anderen Markt zu.',
    blocked_other:
      'Dieser Markt hat noch {{count}} offene Bons. Löse sie zuerst ein, lösche sie oder ordne sie einem anderen Markt zu.',
  },
};

export const stores = {en, de};
