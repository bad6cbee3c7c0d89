import {z} from 'zod';

/** The content of build-config.json. The build scripts and the app both parse it with this schema. */
export const buildSettingsSchema = z.strictObject({
  backendUrl: z
    .url({
      protocol: /^https$/,
      error: issue =>
        `backendUrl must be an https URL, received ${issue.input}`,
    })
    .nullable()
    .default(null),
  googleMapsApiKey: z.string().trim().min(1).nullable().default(null),
});
