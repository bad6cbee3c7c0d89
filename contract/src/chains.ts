export interface Chain {
  name: string;
  /** The store color preset that is closest to the chain's own color. */
  colorHex: string;
  countries: readonly ('DE' | 'AT')[];
}

/** Retail chains that take back bottles, most common first. */
export const CHAINS: readonly Chain[] = [
  {name: 'EDEKA', colorHex: '#FBC02D', countries: ['DE']},
  {name: 'REWE', colorHex: '#D32F2F', countries: ['DE']},
  {name: 'Lidl', colorHex: '#5C6BC0', countries: ['DE', 'AT']},
  {name: 'ALDI', colorHex: '#1565C0', countries: ['DE']},
  {name: 'ALDI SÜD', colorHex: '#1565C0', countries: ['DE']},
  {name: 'ALDI Nord', colorHex: '#039BE5', countries: ['DE']},
  {name: 'Netto', colorHex: '#FBC02D', countries: ['DE']},
  {name: 'PENNY', colorHex: '#E64A19', countries: ['DE', 'AT']},
  {name: 'Kaufland', colorHex: '#D32F2F', countries: ['DE']},
  {name: 'SPAR', colorHex: '#2E7D32', countries: ['AT']},
  {name: 'BILLA', colorHex: '#FBC02D', countries: ['AT']},
  {name: 'HOFER', colorHex: '#1565C0', countries: ['AT']},
  {name: 'BILLA PLUS', colorHex: '#7CB342', countries: ['AT']},
  {name: 'EUROSPAR', colorHex: '#2E7D32', countries: ['AT']},
  {name: 'INTERSPAR', colorHex: '#D32F2F', countries: ['AT']},
  {name: 'NORMA', colorHex: '#F57C00', countries: ['DE', 'AT']},
  {name: 'dm', colorHex: '#8E24AA', countries: ['DE', 'AT']},
  {name: 'Rossmann', colorHex: '#D32F2F', countries: ['DE']},
  {name: 'BIPA', colorHex: '#8E24AA', countries: ['AT']},
  {name: 'MPREIS', colorHex: '#D32F2F', countries: ['AT']},
  {name: 'ADEG', colorHex: '#F57C00', countries: ['AT']},
  {name: 'Nah & Frisch', colorHex: '#FBC02D', countries: ['AT']},
  {name: 'Marktkauf', colorHex: '#2E7D32', countries: ['DE']},
  {name: 'Globus', colorHex: '#F57C00', countries: ['DE']},
  {name: 'nahkauf', colorHex: '#D32F2F', countries: ['DE']},
  {name: 'tegut', colorHex: '#F57C00', countries: ['DE']},
  {name: 'famila', colorHex: '#1565C0', countries: ['DE']},
  {name: 'Alnatura', colorHex: '#7CB342', countries: ['DE']},
  {name: 'Denns BioMarkt', colorHex: '#7CB342', countries: ['DE', 'AT']},
  {name: 'trinkgut', colorHex: '#039BE5', countries: ['DE']},
  {name: 'Getränke Hoffmann', colorHex: '#D32F2F', countries: ['DE']},
  {name: 'Fristo', colorHex: '#E64A19', countries: ['DE', 'AT']},
];
