import {z} from 'zod';

import {generatedIdSchema} from './ids.js';
import {isCellInGrid, MAP_PRECISIONS} from './mapGrid.js';

/** The visibility "off" is the absence of a presence. */
export const MAP_VISIBILITIES = ['friends', 'everyone'];
export const MAX_MAP_NAME_LENGTH = 60;

/** Mapbox advises at most about 100 marker views. */
export const MAX_NEARBY_PERSON_COUNT = 100;

const mapNameSchema = z.string().trim().max(MAX_MAP_NAME_LENGTH);

/** Shared by the form and the server. Error messages are translation keys. */
export const mapSettingsSchema = z
  .object({
    visibility: z.enum(MAP_VISIBILITIES),
    precision: z.enum(MAP_PRECISIONS),
    cityName: mapNameSchema,
    churchName: mapNameSchema,
    isAge18OrOver: z.boolean().refine(Boolean, 'nearby.settings.ageRequired'),
  })
  .refine(({precision, cityName}) => precision !== 'city' || cityName !== '', {
    path: ['cityName'],
    message: 'nearby.settings.cityRequired',
  })
  .overwrite((settings) =>
    settings.precision === 'city' ? settings : {...settings, cityName: ''},
  );

export const mapPresenceSchema = mapSettingsSchema
  .safeExtend({cellLat: z.int().min(0), cellLng: z.int().min(0)})
  .refine(isCellInGrid, 'cellLat or cellLng is outside the grid of precision');

export const nearbyQuerySchema = z.object({
  region: z.object({
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
    latitudeDelta: z.number().min(0),
    longitudeDelta: z.number().min(0),
  }),
  churchText: mapNameSchema.optional(),
  groupId: generatedIdSchema.optional(),
});
