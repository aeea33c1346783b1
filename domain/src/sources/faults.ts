import { z } from 'zod';

/** Why a whole file or poll could not be used. */
const faultCodeSchema = z.enum([
  'unknown_format',
  'not_utf8',
  'web_page',
  'bad_csv',
  'bad_json',
  'bad_xml',
  'bad_zip',
  'bad_workbook',
  'bad_shapefile',
  'shapefile_encoding',
  'several_layers',
  'wrong_format',
  'too_large',
  'too_many_records',
  'too_many_fields',
  'too_complex',
  'no_records',
  'no_records_path',
  'no_location_fields',
  'rival_location_fields',
  'swapped_coordinates',
  'swapped_from_home',
  'missing_minus',
  'needs_projection',
  'unknown_projection',
  'not_projected',
  'missing_field',
  'id_repeats',
  'needs_value_field',
  'needs_time_zone',
  'needs_date_order',
  'nothing_usable',
  'unreachable',
  'private_address',
  'timed_out',
  'access_denied',
  'http_error',
  'feed_error',
  'too_many_redirects',
  'too_many_pages',
  'paging_stuck',
  'not_a_layer',
  'credentials_unreadable',
  'server_error',
]);
export type FaultCode = z.infer<typeof faultCodeSchema>;

/** `detail` is the field, value or words of the source that the fault is about. */
export const faultSchema = z.object({ code: faultCodeSchema, detail: z.string().optional() });
export type Fault = z.infer<typeof faultSchema>;

/** Why one record was left out. */
const rowFaultCodeSchema = z.enum([
  'no_location',
  'unreadable_location',
  'zero_location',
  'out_of_range',
  'swapped_from_home',
  'missing_minus',
  'invalid_shape',
  'mixed_shape',
  'shape_too_detailed',
  'extra_cells',
  'text_too_long',
  'no_id',
  'repeated_id',
  'unreadable_time',
  'unreadable_value',
]);
export type RowFaultCode = z.infer<typeof rowFaultCodeSchema>;

/** `row` is the row that a spreadsheet shows, or the record's place in the source, from 1. */
export const rowFaultSchema = z.object({
  row: z.int(),
  code: rowFaultCodeSchema,
  detail: z.string().optional(),
});
export type RowFault = z.infer<typeof rowFaultSchema>;
