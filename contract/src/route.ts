import {z} from 'zod';

import {latitudeParameterSchema, longitudeParameterSchema} from './places';

export const TRAVEL_MODES = ['walking', 'cycling', 'driving'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

/** The query string of `GET /route`. The start point is optional. */
export const routeQuerySchema = z
  .object({
    fromLat: latitudeParameterSchema.optional(),
    fromLng: longitudeParameterSchema.optional(),
    toLat: latitudeParameterSchema,
    toLng: longitudeParameterSchema,
    mode: z.enum(TRAVEL_MODES).default('walking'),
  })
  .refine(
    ({fromLat, fromLng}) => (fromLat === undefined) === (fromLng === undefined),
    'fromLat and fromLng must be given together',
  );

/** The response of `GET /route`. Distance and duration are null without a start point. */
export const routeSchema = z.object({
  distanceMeters: z.number().nonnegative().nullable(),
  durationSeconds: z.number().nonnegative().nullable(),
  /** An encoded polyline with precision 5. */
  polyline: z.string(),
});

export type Route = z.infer<typeof routeSchema>;
