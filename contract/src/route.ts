import {z} from 'zod';

export const TRAVEL_MODES = ['walking', 'cycling', 'driving'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

/** The response of `GET /route`. Distance and duration are null without a start point. */
export const routeSchema = z.object({
  distanceMeters: z.number().nonnegative().nullable(),
  durationSeconds: z.number().nonnegative().nullable(),
  /** An encoded polyline with precision 5. */
  polyline: z.string(),
});

export type Route = z.infer<typeof routeSchema>;
