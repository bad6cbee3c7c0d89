import {z} from 'zod';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 200;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

// z.coerce would read an empty parameter as 0, which is a valid coordinate.
const numberParameterSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e-\d+)?$/, 'Invalid input: expected a decimal number')
  .transform(Number);

export const latitudeParameterSchema =
  numberParameterSchema.pipe(latitudeSchema);
export const longitudeParameterSchema =
  numberParameterSchema.pipe(longitudeSchema);

/** The query string of `GET /places`. `lat` and `lng` rank by distance. */
export const placeQuerySchema = z
  .object({
    q: z
      .string()
      .trim()
      .min(MIN_PLACE_QUERY_LENGTH)
      .max(MAX_PLACE_QUERY_LENGTH),
    lat: latitudeParameterSchema.optional(),
    lng: longitudeParameterSchema.optional(),
  })
  .refine(
    ({lat, lng}) => (lat === undefined) === (lng === undefined),
    'lat and lng must be given together',
  );

const placeSchema = z.object({
  name: z.string(),
  address: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** The OpenStreetMap id, as in `way/87994807`. */
  placeRef: z.string(),
});

/** The response of `GET /places`, best match first. */
export const placeListSchema = z.array(placeSchema);

export type Place = z.infer<typeof placeSchema>;
