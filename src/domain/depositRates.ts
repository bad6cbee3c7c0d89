import type {Country} from '../types/settings';
import {SINGLE_USE_DEPOSIT_CENTS} from './itemCount';

export interface DepositRate {
  container: 'singleUse' | 'reusableBeer' | 'reusableOther' | 'crate';
  amountCents: number;
  /** A key under `depositGuide.notes` in the translations. */
  note?: 'uncrushed' | 'reusableExamples' | 'typicalAmount';
  /** The local date on which the rate took effect, for a recent one. */
  effectiveDate?: string;
}

export const DEPOSIT_RATES: Record<Country, DepositRate[]> = {
  DE: [
    {container: 'singleUse', amountCents: SINGLE_USE_DEPOSIT_CENTS},
    {container: 'reusableBeer', amountCents: 8},
    {container: 'reusableOther', amountCents: 15, note: 'reusableExamples'},
    {container: 'crate', amountCents: 150, note: 'typicalAmount'},
  ],
  AT: [
    {
      container: 'singleUse',
      amountCents: SINGLE_USE_DEPOSIT_CENTS,
      note: 'uncrushed',
      effectiveDate: '2025-01-01',
    },
    {container: 'reusableBeer', amountCents: 20, effectiveDate: '2025-02-02'},
    {container: 'crate', amountCents: 300},
  ],
};
