import {CHAINS, foldText, type Chain} from '@bonparat/contract';

import type {Country} from '../types/settings';

const MAX_SUGGESTION_COUNT = 4;

/** Returns the chains with a word that starts with `typedName`, those of `country` first. */
export function suggestChains(typedName: string, country: Country): Chain[] {
  const prefix = foldText(typedName) || typedName.trim();
  const matches = CHAINS.filter(({name}) =>
    ` ${foldText(name)}`.includes(` ${prefix}`),
  );
  return [
    ...matches.filter(({countries}) => countries.includes(country)),
    ...matches.filter(({countries}) => !countries.includes(country)),
  ].slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the color of the most specific chain whose name starts `storeName`, or null. */
export function findChainColor(storeName: string): string | null {
  const matches = CHAINS.filter(({name}) =>
    `${foldText(storeName)} `.startsWith(`${foldText(name)} `),
  ).sort((first, second) => second.name.length - first.name.length);
  return matches[0]?.colorHex ?? null;
}
