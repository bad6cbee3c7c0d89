import {MAX_PLACE_QUERY_LENGTH} from '@bonparat/contract';
import {z} from 'zod';

import type {Store} from '../types/store';
import {findChainColor} from './chainSuggestions';
import {MAX_STORE_NAME_LENGTH} from './recordSchemas';
import {NO_LOCATION, type StoreLocation} from './storeLocation';
import {normalizeWhitespace, truncateText} from './text';

const COLOR_PATTERN = /^#?\s*([0-9a-f]{6})$/i;

export interface StoreFormValues {
  name: string;
  color: string;
  /** Without coordinates, `address` is the text of the search field. */
  location: StoreLocation;
}

export type StoreContent = Omit<Store, 'id' | 'createdAt'>;

/** Returns `#RRGGBB` for six hex digits with or without "#" in either case, or null. */
export function parseColorHex(text: string): string | null {
  const digits = COLOR_PATTERN.exec(text.trim())?.[1];
  return digits === undefined ? null : `#${digits.toUpperCase()}`;
}

/** Validates the form and converts it to store fields. Each issue's message is a validation key. */
export const storeFormSchema: z.ZodType<StoreContent, StoreFormValues> = z
  .object({
    name: z
      .string()
      .overwrite(normalizeWhitespace)
      .min(1, 'nameMissing')
      .max(MAX_STORE_NAME_LENGTH, 'nameTooLong'),
    color: z.string().transform(parseColorHex).pipe(z.string('colorInvalid')),
    location: z
      .custom<StoreLocation>()
      .refine(
        ({address}) => (address ?? '').length <= MAX_PLACE_QUERY_LENGTH,
        'addressTooLong',
      ),
  })
  .transform(({name, color, location}) => ({
    ...location,
    name,
    colorHex: color,
    address: normalizeWhitespace(location.address ?? '') || null,
  }));

/** Returns the first of `presets` that the fewest `stores` have. */
export function findLeastUsedColor(presets: string[], stores: Store[]): string {
  const useCounts = presets.map(
    preset =>
      stores.filter(({colorHex}) => colorHex.toUpperCase() === preset).length,
  );
  return presets[useCounts.indexOf(Math.min(...useCounts))];
}

/** `suggestedName` comes from recognition or place search, so it can exceed the limit. */
export function createNewStoreValues(
  suggestedName: string,
  fallbackColor: string,
): StoreFormValues {
  return {
    name: truncateText(suggestedName, MAX_STORE_NAME_LENGTH),
    color: findChainColor(suggestedName) ?? fallbackColor,
    location: NO_LOCATION,
  };
}

export function createEditStoreValues({
  name,
  colorHex,
  address,
  lat,
  lng,
  placeRef,
}: Store): StoreFormValues {
  return {name, color: colorHex, location: {address, lat, lng, placeRef}};
}
