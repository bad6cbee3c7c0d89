import {
  computeHistoryTotals,
  getNonEmptyMonths,
  groupRedeemedByYear,
  summarizeYear,
} from '../../src/domain/history';
import {buildReceipt, buildStore, NOW} from '../support/builders';

function computeTotalsIn2027(receipts) {
  return computeHistoryTotals(receipts, groupRedeemedByYear(receipts), 2027);
}

describe('computeHistoryTotals', () => {
  it('returns zeros without receipts', () => {
    expect(computeTotalsIn2027([])).toEqual({
      savedCents: 0,
      currentYearCents: 0,
      itemCount: 0,
    });
  });

  it('counts the items of an open receipt but not its amount', () => {
    expect(computeTotalsIn2027([buildReceipt({itemCount: 13})])).toEqual({
      savedCents: 0,
      currentYearCents: 0,
      itemCount: 13,
    });
  });

  it('counts an unknown item count as 0', () => {
    const receipts = [
      buildReceipt({itemCount: null}),
      buildReceipt({itemCount: 4}),
    ];

    expect(computeTotalsIn2027(receipts).itemCount).toBe(4);
  });

  it('assigns a receipt to the year of its redemption, not of its issue', () => {
    const issuedAt = '2026-12-01T10:00:00.000Z';
    const receipts = [
      buildReceipt({amountCents: 100, issuedAt, redeemedAt: NOW}),
      buildReceipt({amountCents: 250, issuedAt, redeemedAt: issuedAt}),
    ];

    expect(computeTotalsIn2027(receipts)).toMatchObject({
      savedCents: 350,
      currentYearCents: 100,
    });
  });
});

describe('groupRedeemedByYear', () => {
  it.each([
    ['2026-12-31T22:59:59.999Z', 2026],
    ['2026-12-31T23:00:00.000Z', 2027],
  ])('assigns %s to %i in Berlin', (redeemedAt, expectedYear) => {
    const redeemedByYear = groupRedeemedByYear([buildReceipt({redeemedAt})]);

    expect([...redeemedByYear.keys()]).toEqual([expectedYear]);
  });

  it('uses updatedAt for a redeemed receipt without redeemedAt', () => {
    const receipt = buildReceipt({
      status: 'redeemed',
      updatedAt: '2025-06-01T10:00:00.000Z',
    });

    expect(groupRedeemedByYear([receipt]).get(2025)).toEqual([receipt]);
  });
});

describe('summarizeYear', () => {
  it('starts a month at local midnight in summer time', () => {
    const receipt = buildReceipt({
      amountCents: 100,
      redeemedAt: '2026-06-30T22:00:00.000Z',
    });

    const {months} = summarizeYear(2026, [receipt], []);

    expect(months.map(month => month.amountCents)).toEqual([
      0, 0, 0, 0, 0, 0, 100, 0, 0, 0, 0, 0,
    ]);
  });

  it('puts the last redeemed receipt of a month first', () => {
    const redeemedFirst = buildReceipt({
      redeemedAt: '2026-01-10T10:00:00.000Z',
    });
    const redeemedLast = buildReceipt({
      issuedAt: '2026-01-01T10:00:00.000Z',
      redeemedAt: '2026-01-20T10:00:00.000Z',
    });

    const {months} = summarizeYear(2026, [redeemedFirst, redeemedLast], []);

    expect(months[0].receipts).toEqual([redeemedLast, redeemedFirst]);
  });

  it('orders the stores by their sums, "No store" included', () => {
    const stores = [buildStore(), buildStore()];
    const receipts = [
      buildReceipt({storeId: stores[0].id, amountCents: 100, redeemedAt: NOW}),
      buildReceipt({storeId: null, amountCents: 200, redeemedAt: NOW}),
      buildReceipt({storeId: stores[1].id, amountCents: 300, redeemedAt: NOW}),
    ];

    const {storeGroups} = summarizeYear(2027, receipts, stores);

    expect(storeGroups.map(group => group.store)).toEqual([
      stores[1],
      null,
      stores[0],
    ]);
  });
});

describe('getNonEmptyMonths', () => {
  it('returns the months with receipts, newest first', () => {
    const receipts = [
      '2026-02-10T10:00:00.000Z',
      '2026-11-10T10:00:00.000Z',
    ].map(redeemedAt => buildReceipt({redeemedAt}));
    const {months} = summarizeYear(2026, receipts, []);

    expect(getNonEmptyMonths(months).map(month => month.monthIndex)).toEqual([
      10, 1,
    ]);
  });
});
