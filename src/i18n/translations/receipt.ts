const en = {
  title: 'Receipt',
  age: {
    today: 'Today',
    yesterday: 'Yesterday',
    days: '{{count}} days ago',
    weeks: '{{count}} weeks ago',
    months: '{{count}} months ago',
    old: 'Old – check with store',
  },
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  containerCount_one: '{{count}} bottle or can',
  containerCount_other: '{{count}} bottles and cans',
  status: {open: 'Open', redeemed: 'Redeemed'},
  source: {scan: 'Scan', photo: 'Photo', manual: 'Manual entry'},
  issuedAt: 'Issued',
  redeemedAt: 'Redeemed on',
  addedBy: 'Added by',
  note: 'Note',
  redeem: 'Redeem',
  markRedeemed: 'Mark redeemed',
  markedRedeemed: '{{amount}} redeemed',
  reopen: 'Reopen',
  reopened: '{{amount}} is back in your wallet',
  changeRedemptionDate: 'Change date',
  redemptionDate: 'Redemption date',
  deleteTitle: 'Delete this receipt?',
  deleteMessage:
    'The receipt for {{amount}} from {{date}} will be deleted for good.',
  photo: {
    label: 'Photo of the receipt',
    show: 'Show photo',
    missing: 'Photo not on this phone',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  duplicate: {
    title: 'Already in wallet',
    open: 'An open receipt for {{amount}} from {{date}} has the same code.',
    redeemed:
      'A redeemed receipt for {{amount}} from {{date}} has the same code.',
    openExisting: 'Open existing',
    saveAnyway: 'Save anyway',
    continueAnyway: 'Continue anyway',
  },
  hints: {
    keepPaper:
      'Redeem it at the branch that printed it, and keep the paper until then.',
    manualEntry:
      'Some tills no longer scan a receipt after 30 days. Staff can enter it for you.',
    validUntil: 'In Germany it is valid until {{date}}.',
  },
};

const de: typeof en = {
  title: 'Bon',
  age: {
    today: 'Heute',
    yesterday: 'Gestern',
    days: 'Vor {{count}} Tagen',
    weeks: 'Vor {{count}} Wochen',
    months: 'Vor {{count}} Monaten',
    old: 'Alt – im Markt nachfragen',
  },
  itemCount_one: '{{count}} Stück',
  itemCount_other: '{{count}} Stück',
  containerCount_one: '{{count}} Flasche oder Dose',
  containerCount_other: '{{count}} Flaschen und Dosen',
  status: {open: 'Offen', redeemed: 'Eingelöst'},
  source: {scan: 'Scan', photo: 'Foto', manual: 'Eingabe'},
  issuedAt: 'Ausgestellt',
  redeemedAt: 'Eingelöst am',
  addedBy: 'Erfasst per',
  note: 'Notiz',
  redeem: 'Einlösen',
  markRedeemed: 'Abhaken',
  markedRedeemed: '{{amount}} eingelöst',
  reopen: 'Wieder öffnen',
  reopened: 'Der Bon über {{amount}} ist wieder offen',
  changeRedemptionDate: 'Datum ändern',
  redemptionDate: 'Einlösedatum',
  deleteTitle: 'Diesen Bon löschen?',
  deleteMessage:
    'Der Bon über {{amount}} vom {{date}} wird endgültig gelöscht.',
  photo: {
    label: 'Foto des Bons',
    show: 'Foto anzeigen',
    missing: 'Foto nicht auf diesem Handy',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
  },
  duplicate: {
    title: 'Schon gespeichert',
    open: 'Ein offener Bon über {{amount}} vom {{date}} hat denselben Code.',
    redeemed:
      'Ein eingelöster Bon über {{amount}} vom {{date}} hat denselben Code.',
    openExisting: 'Vorhandenen öffnen',
    saveAnyway: 'Trotzdem speichern',
    continueAnyway: 'Trotzdem fortfahren',
  },
  hints: {
    keepPaper:
      'Löse ihn in der Filiale ein, die ihn gedruckt hat, und heb das Papier bis dahin auf.',
    manualEntry:
      'Manche Kassen scannen einen Bon nach 30 Tagen nicht mehr. Das Personal kann ihn eintippen.',
    validUntil: 'In Deutschland gilt er bis zum {{date}}.',
  },
};

export const receipt = {en, de};
