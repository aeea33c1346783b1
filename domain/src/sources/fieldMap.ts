import { z } from 'zod';
import { latLngSchema } from '../geometry/schema';
import { limits } from '../limits';

export const fieldRoleSchema = z.enum([
  'id',
  'title',
  'notes',
  'lat',
  'lng',
  'location',
  'time',
  'expires',
  'value',
  'metric',
  'unit',
  'heading',
  'streamUrl',
  'imageUrl',
  'live',
]);
export type FieldRole = z.infer<typeof fieldRoleSchema>;

const fieldName = z.string().max(limits.propKeyLength);
const choice = fieldName.nullable();

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/**
 * Which of a source's fields plays each role. A role that is left out is guessed from the fields'
 * names, and null means that none plays it. A nested field is named by its path: `unit.name`.
 */
export const fieldMapSchema = z
  .strictObject({
    id: choice,
    title: choice,
    notes: choice,
    /** Latitude, or Y. */
    lat: choice,
    /** Longitude, or X. */
    lng: choice,
    /** One field that holds WKT, GeoJSON or "(lat, lng)". */
    location: choice,
    time: choice,
    expires: choice,
    value: choice,
    metric: choice,
    unit: choice,
    heading: choice,
    streamUrl: choice,
    imageUrl: choice,
    live: choice,

    /** Where the list of records lies in a JSON document: `data.calls`. */
    recordsPath: z.string().max(200),
    epsg: z.int('Give the EPSG code as a number.').min(1).max(999_999).nullable(),
    /** Where records go that have no location of their own, such as posts. */
    place: latLngSchema.nullable(),
    timeZone: z.string().refine(isTimeZone, 'Choose a time zone such as America/Chicago.'),
    dateOrder: z.enum(['month_first', 'day_first']),
    /** The only fields that the public sees, as a title and notes too. */
    publicFields: z.array(fieldName).max(limits.propCount),
  })
  .partial();
export type FieldMap = z.infer<typeof fieldMapSchema>;
