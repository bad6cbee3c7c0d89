import {
  findIssueDateError,
  findRedemptionDateError,
} from '../../src/domain/receiptDates';

const NOW = new Date('2027-01-08T17:42:00');

it.each([
  ['2027-01-08T17:47:00', null, null],
  ['2027-01-08T17:48:00', null, 'dateInFuture'],
  ['2027-01-05T10:00:00', '2027-01-04T10:00:00', 'issuedAfterRedeemed'],
])(
  'for issuedAt %s and redeemedAt %s, the issue date error is %s',
  (issuedAt, redeemedAt, expectedError) => {
    expect(findIssueDateError(new Date(issuedAt), redeemedAt, NOW)).toBe(
      expectedError,
    );
  },
);

it.each([
  ['2027-01-04T10:00:00', null],
  ['2027-01-04T09:59:00', 'redeemedBeforeIssued'],
  ['2027-01-08T17:43:00', 'dateInFuture'],
])(
  'for redeemedAt %s, the redemption date error is %s',
  (redeemedAt, expectedError) => {
    expect(
      findRedemptionDateError(new Date(redeemedAt), '2027-01-04T10:00:30', NOW),
    ).toBe(expectedError);
  },
);
