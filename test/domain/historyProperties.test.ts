import fc from 'fast-check';

import {ALL_STORES} from '../../src/domain/historyFilter';
import {sumAmountCents} from '../../src/domain/money';
import {
  selectHistoryTotals,
  selectHistoryYears,
  selectYearSummary,
} from '../../src/state/historySelectors';
import {selectOpenBalanceCents} from '../../src/state/selectors';
import {buildReceipt, buildStore, buildWallet} from '../support/builders';

const CURRENT_YEAR = 2027;

const stores = [buildStore(), buildStore(), buildStore()];
const storeIds = [null, ...stores.map(store => store.id)];

const receiptArbitrary = fc
  .record({
    storeId: fc.constantFrom(...storeIds),
    amountCents: fc.integer({min: 1, max: 99_999}),
    itemCount: fc.option(fc.integer({min: 0, max: 9999})),
    redeemedAt: fc.option(
      fc
        .date({
          min: new Date('2023-12-31T22:00Z'),
          max: new Date('2027-12-31T22:00Z'),
          noInvalidDate: true,
        })
        .map(date => date.toISOString()),
    ),
  })
  .map(buildReceipt);

function checkForAnyWallet(assertProperty) {
  const walletArbitrary = fc
    .array(receiptArbitrary, {maxLength: 60, size: 'max'})
    .map(receipts => buildWallet({receipts, stores}));
  fc.assert(
    fc.property(
      walletArbitrary,
      fc.constantFrom(ALL_STORES, ...storeIds),
      assertProperty,
    ),
    {seed: 20270108, numRuns: 200},
  );
}

function getYearSummaries(wallet, filter) {
  return selectHistoryYears(wallet, filter).map(year =>
    selectYearSummary(wallet, filter, year),
  );
}

it('has month sums and store sums that both add up to the year total', () => {
  checkForAnyWallet((wallet, filter) => {
    for (const summary of getYearSummaries(wallet, filter)) {
      expect(sumAmountCents(summary.months)).toBe(summary.amountCents);
      expect(sumAmountCents(summary.storeGroups)).toBe(summary.amountCents);
    }
  });
});

it('has year totals that add up to the total saved', () => {
  checkForAnyWallet((wallet, filter) => {
    const {savedCents} = selectHistoryTotals(wallet, filter, CURRENT_YEAR);

    expect(sumAmountCents(getYearSummaries(wallet, filter))).toBe(savedCents);
  });
});

it('has an open balance and a total saved that add up to all amounts', () => {
  checkForAnyWallet(wallet => {
    const {savedCents} = selectHistoryTotals(wallet, ALL_STORES, CURRENT_YEAR);

    expect(selectOpenBalanceCents(wallet) + savedCents).toBe(
      sumAmountCents(wallet.receipts),
    );
  });
});

it.each(['savedCents', 'currentYearCents', 'itemCount'])(
  'has a %s for each store that adds up to the one for all stores',
  totalName => {
    checkForAnyWallet(wallet => {
      const getTotal = filter =>
        selectHistoryTotals(wallet, filter, CURRENT_YEAR)[totalName];

      expect(storeIds.reduce((sum, id) => sum + getTotal(id), 0)).toBe(
        getTotal(ALL_STORES),
      );
    });
  },
);

it('lists each redeemed receipt exactly once', () => {
  checkForAnyWallet(wallet => {
    const listedIds = getYearSummaries(wallet, ALL_STORES)
      .flatMap(summary => summary.months)
      .flatMap(month => month.receipts.map(({id}) => id));
    const redeemedIds = wallet.receipts
      .filter(({status}) => status === 'redeemed')
      .map(({id}) => id);

    expect(listedIds.sort()).toEqual(redeemedIds.sort());
  });
});
