import {foldText} from '@bonparat/contract';
import type {TextRow} from '../text/TextLine';

// The patterns apply to folded text without spaces, because the recognizer drops and inserts spaces.
const KEYWORD_PATTERNS = {
  depositTitle:
    /leergut|pfand(bon|beleg|gut|ruck|quittung|wert|automat)|gutschrift|wertbon|bepfandet|tomra|sielaff|envipco/,
  total:
    /su[mnr]{2,4}e|tota[l1i]|gesa(m|rn)t|zuzahlen|betrag|pfandwert|bonwert|^wert(?!bon)|guthaben|auszahlung|erstattung|^gutschrift/,
  subtotal: /zwischen|subtotal|teilsumme/,
  tax: /(?<!inkl\d*)mwst|steuer|(?<!summe|gesamt)brutto|nettobetrag|nettosumme|summenetto/,
  payment: /gegeben|ruckgeld|zuruck|rabatt|gespart|punkte/,
  container:
    /e[il]nweg|mehrweg|f[il1]asc|dose|^\d*(x|stk)?(pet|[em]w)|glas|becher/,
  crate: /k[il]ste|kasten|rahmen|trager/,
  itemSummary: /anzahl|gebinde|stuckzahl|stuckgesamt/,
  expiry: /(bis(zum|einschl[a-z]*)?|(verfall|ablauf)[a-z]*)$/,
  street:
    /(stra(ss|b|s)e|str|gasse|platz|allee|ring|damm|(?<!e[il]n|mehr)weg)\d{1,3}[a-z]?$/,
  tableHeader: /artikel|bezeichnung|menge/,
  fieldLabel: /^(datum|uhrzeit|telefon|automat|filiale$)/,
  greeting:
    /willkommen|dank|wiedersehen|gru(ss|b)gott|^(kassen)?bon|quittung|beleg/,
};

export function hasKeyword(
  text: string,
  ...categories: (keyof typeof KEYWORD_PATTERNS)[]
): boolean {
  const compactText = foldText(text).replaceAll(' ', '');
  return categories.some(category =>
    KEYWORD_PATTERNS[category].test(compactText),
  );
}

export function hasDepositTitle(rows: TextRow[]): boolean {
  return rows.some(row => hasKeyword(row.text, 'depositTitle'));
}

export function hasItemName(text: string): boolean {
  return hasKeyword(text, 'container', 'crate') && !hasKeyword(text, 'street');
}
