import {CHAINS} from '@bonparat/contract';
import type {Amount} from './parseAmount';
import type {Fields} from './parseFields';

function mergeAmounts(
  first: Amount | null,
  second: Amount | null,
): Amount | null {
  if (!first || !second) {
    return first ?? second;
  }
  if (first.isConfirmed !== second.isConfirmed) {
    return first.isConfirmed ? first : second;
  }
  return first.cents === second.cents ? first : null;
}

/** Keeps the part on which both agree: the timestamp, the date or nothing. */
function mergeTimestamps(
  first: string | null,
  second: string | null,
): string | null {
  if (!first || !second) {
    return first ?? second;
  }
  const [shorter, longer] = [first, second].sort((a, b) => a.length - b.length);
  if (longer.startsWith(shorter)) {
    return longer;
  }
  const [date] = shorter.split('T');
  return longer.startsWith(date) ? date : null;
}

function mergeStoreNames(
  fast: string | null,
  thorough: string | null,
): string | null {
  return CHAINS.some(chain => chain.name === fast) ? fast : thorough ?? fast;
}

/** Combines two readings of one photo. Values that conflict with equal evidence give null. */
export function mergeFields(
  fast: Fields | null,
  thorough: Fields | null,
): Fields | null {
  if (!fast || !thorough) {
    return fast ?? thorough;
  }
  const amount = mergeAmounts(fast.amount, thorough.amount);
  const itemCounts = [thorough, fast]
    .filter(fields => amount && fields.amount?.cents === amount.cents)
    .map(fields => fields.itemCount);
  return {
    amount,
    issuedAt: mergeTimestamps(fast.issuedAt, thorough.issuedAt),
    storeName: mergeStoreNames(fast.storeName, thorough.storeName),
    itemCount: itemCounts.find(itemCount => itemCount !== null) ?? null,
  };
}
