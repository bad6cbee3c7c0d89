const en = {
  title: 'Deposit guide',
  heading: 'Deposits in {{country}}',
  message: 'What you get back for each empty container.',
  containers: {
    singleUse: 'Single-use bottle or can',
    reusableBeer: 'Reusable beer bottle',
    reusableOther: 'Other reusable bottle',
    crate: 'Crate',
  },
  notes: {
    uncrushed: 'Uncrushed, with its label',
    reusableExamples: 'Swing-top, water, juice, soft drinks',
    typicalAmount: 'The usual amount',
  },
  since: 'Since {{date}}',
  redeeming: 'Redeeming a receipt',
  branch: {
    title: 'Go to the same branch',
    message: 'Only the branch that printed a receipt has to accept it.',
  },
  paper: {
    title: 'Keep the paper',
    message:
      'A till may not accept a code from a screen, so keep the receipt until it’s redeemed.',
  },
  manualEntryTitle: 'Ask staff about older receipts',
  validity: {
    title: 'Valid for three years',
    message:
      'The period starts at the end of the year in which the receipt was printed.',
  },
};

const de: typeof en = {
  title: 'Pfand-Ratgeber',
  heading: 'Pfand in {{country}}',
  message: 'So viel bekommst du für dein Leergut zurück.',
  containers: {
    singleUse: 'Einwegflasche oder Dose',
    reusableBeer: 'Mehrweg-Bierflasche',
    reusableOther: 'Andere Mehrwegflasche',
    crate: 'Kiste',
  },
  notes: {
    uncrushed: 'Unzerdrückt, mit Etikett',
    reusableExamples: 'Bügelflasche, Wasser, Saft, Limonade',
    typicalAmount: 'Der übliche Betrag',
  },
  since: 'Seit {{date}}',
  redeeming: 'Einen Bon einlösen',
  branch: {
    title: 'Geh in dieselbe Filiale',
    message: 'Nur die Filiale, die den Bon gedruckt hat, muss ihn annehmen.',
  },
  paper: {
    title: 'Heb das Papier auf',
    message:
      'Nicht jede Kasse nimmt einen Code vom Display an. Behalte den Bon, bis er eingelöst ist.',
  },
  manualEntryTitle: 'Frag bei älteren Bons nach',
  validity: {
    title: 'Drei Jahre gültig',
    message:
      'Die Frist beginnt am Ende des Jahres, in dem der Bon gedruckt wurde.',
  },
};

export const depositGuide = {en, de};
