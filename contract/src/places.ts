import {z} from 'zod';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 200;

const placeSchema = z.object({
  name: z.string(),
  address: z.string(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** The OpenStreetMap id, as in `way/87994807`. */
  placeRef: z.string(),
});

/** The response of `GET /places`, best match first. */
export const placeListSchema = z.array(placeSchema);

export type Place = z.infer<typeof placeSchema>;
