import dayjs from 'dayjs';

import {isInFuture} from './dates';

/** Returns why `issuedAt` is not allowed for a receipt redeemed at `redeemedAt`, or null. */
export function findIssueDateError(
  issuedAt: Date,
  redeemedAt: string | null,
  now: Date,
): 'dateInFuture' | 'issuedAfterRedeemed' | null {
  if (isInFuture(issuedAt, now)) {
    return 'dateInFuture';
  }
  return redeemedAt !== null && isInFuture(issuedAt, new Date(redeemedAt))
    ? 'issuedAfterRedeemed'
    : null;
}

/** Returns why `redeemedAt` is not allowed for a receipt issued at `issuedAt`, or null. */
export function findRedemptionDateError(
  redeemedAt: Date,
  issuedAt: string,
  now: Date,
): 'dateInFuture' | 'redeemedBeforeIssued' | null {
  if (redeemedAt > now) {
    return 'dateInFuture';
  }
  return dayjs(redeemedAt).isBefore(issuedAt, 'minute')
    ? 'redeemedBeforeIssued'
    : null;
}

/** In Germany a receipt is valid for three years from the end of the year of issue. */
export function getGermanValidityEnd(issuedAt: string): Date {
  return dayjs(issuedAt).add(3, 'year').endOf('year').toDate();
}
