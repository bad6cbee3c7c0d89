const en = {
  amountMissing: 'Enter the amount on the receipt',
  amountNotANumber: 'Enter the amount as a number, such as 3.25',
  amountTooPrecise: 'Use at most two decimal places',
  amountNotPositive: 'Enter an amount above 0',
  amountTooLarge: 'Enter an amount up to €999.99',
  itemCountInvalid: 'Enter a whole number from 0 to 9999',
  dateInFuture: 'The date can’t be in the future',
  redeemedBeforeIssued: 'The date can’t be before the receipt was issued',
  issuedAfterRedeemed: 'The date can’t be after the receipt was redeemed',
  noteTooLong: 'A note can have at most 500 characters',
  codeTooLong: 'A code can have at most 1,000 characters',
  codeNotNumeric: 'This format takes digits only',
  codeEan13Length: 'An EAN-13 has exactly 13 digits',
  codeEan8Length: 'An EAN-8 has exactly 8 digits',
  codeCheckDigit: 'The check digit doesn’t match. Please look for a typo',
  codeOddLength: 'An ITF code has an even number of digits',
  codeUnsupportedCharacter: 'Code 128 can’t hold one of these characters',
  nameMissing: 'Enter the name of the store',
  nameTooLong: 'A name can have at most 40 characters',
  colorInvalid: 'Enter six characters from 0–9 and A–F, such as #D32F2F',
  addressTooLong: 'An address can have at most 200 characters',
};

const de: typeof en = {
  amountMissing: 'Gib den Betrag vom Bon ein',
  amountNotANumber: 'Gib den Betrag als Zahl ein, zum Beispiel 3,25',
  amountTooPrecise: 'Gib höchstens zwei Nachkommastellen ein',
  amountNotPositive: 'Gib einen Betrag über 0 ein',
  amountTooLarge: 'Gib einen Betrag bis 999,99 € ein',
  itemCountInvalid: 'Gib eine ganze Zahl von 0 bis 9999 ein',
  dateInFuture: 'Das Datum darf nicht in der Zukunft liegen',
  redeemedBeforeIssued:
    'Das Datum darf nicht vor der Ausstellung des Bons liegen',
  issuedAfterRedeemed: 'Das Datum darf nicht nach dem Einlösen liegen',
  noteTooLong: 'Eine Notiz darf höchstens 500 Zeichen haben',
  codeTooLong: 'Ein Code darf höchstens 1.000 Zeichen haben',
  codeNotNumeric: 'Dieses Format erlaubt nur Ziffern',
  codeEan13Length: 'Ein EAN-13 hat genau 13 Ziffern',
  codeEan8Length: 'Ein EAN-8 hat genau 8 Ziffern',
  codeCheckDigit: 'Die Prüfziffer passt nicht. Hast du dich vertippt?',
  codeOddLength: 'Ein ITF-Code hat eine gerade Anzahl von Ziffern',
  codeUnsupportedCharacter:
    'Code 128 kann eines dieser Zeichen nicht darstellen',
  nameMissing: 'Gib den Namen des Markts ein',
  nameTooLong: 'Ein Name darf höchstens 40 Zeichen haben',
  colorInvalid: 'Gib sechs Zeichen aus 0–9 und A–F ein, zum Beispiel #D32F2F',
  addressTooLong: 'Eine Adresse darf höchstens 200 Zeichen haben',
};

export type ValidationKey = keyof typeof en;

export const validation = {en, de};
