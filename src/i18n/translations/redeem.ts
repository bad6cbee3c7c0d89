const en = {
  title: 'Show at the till',
  step: 'Receipt {{number}} of {{total}}',
  markRedeemed: 'Mark as redeemed',
  skip: 'Skip',
  rotate: 'Rotate',
  smaller: 'Smaller',
  showPhoto: 'Photo',
  showCode: 'Code',
  codeImage: '{{format}} code',
  maxBrightness: 'Screen at full brightness',
  noCode: {
    title: 'No code stored',
    message: 'Hand over the paper receipt, or add its code or a photo.',
  },
  undrawableCode: 'This code can’t be drawn. Staff can enter it for you.',
};

const de: typeof en = {
  title: 'An der Kasse zeigen',
  step: 'Bon {{number}} von {{total}}',
  markRedeemed: 'Als eingelöst markieren',
  skip: 'Überspringen',
  rotate: 'Drehen',
  smaller: 'Kleiner',
  showPhoto: 'Foto',
  showCode: 'Code',
  codeImage: 'Code im Format {{format}}',
  maxBrightness: 'Bildschirm auf voller Helligkeit',
  noCode: {
    title: 'Kein Code gespeichert',
    message: 'Gib den Papierbon ab oder ergänze seinen Code oder ein Foto.',
  },
  undrawableCode:
    'Dieser Code lässt sich nicht darstellen. Das Personal kann ihn eintippen.',
};

export const redeem = {en, de};
