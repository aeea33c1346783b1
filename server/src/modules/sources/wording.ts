import type { Fault, FaultCode, RowFault, RowFaultCode } from '@muster/domain/sources/faults';

// For those who call the API themselves. The phone words the codes in its user's language.

const FAULTS: Record<FaultCode, string> = {
  unknown_format: 'The file’s name must end in .csv, .xlsx, .geojson, .kml or .zip.',
  not_utf8: 'The text is not UTF-8. Save it with that encoding.',
  web_page: 'This is a web page rather than data.',
  bad_csv: 'A quotation mark is misplaced or never closed in this row.',
  bad_json: 'This is not valid JSON.',
  bad_xml: 'This is not valid XML.',
  bad_zip: 'The file is damaged, or is not the zip or workbook that its name says.',
  bad_workbook: 'This is not a readable .xlsx workbook.',
  bad_shapefile: 'The zip holds no readable shapefile. It needs the .shp, .dbf and .prj files.',
  shapefile_encoding:
    'The shapefile’s text is in an unknown encoding. Add its .cpg file to the zip, or export it as UTF-8.',
  several_layers: 'The file holds several layers or sheets. Import one at a time.',
  wrong_format: 'The content is not in the stated format.',
  too_large: 'The limit is 50 MB, also after unzipping.',
  too_many_records: 'The limit is 250,000 records.',
  too_many_fields: 'The limit is 200 columns.',
  too_complex: 'It is nested too deeply, or takes too much time or memory to read.',
  no_records: 'The file is empty: it holds no records.',
  no_records_path: 'No single list of records was found. Name one in recordsPath.',
  no_location_fields:
    'No location was found. Name the latitude and longitude columns, or give a feed a place.',
  rival_location_fields: 'Several columns could hold the location. Name lat and lng, or location.',
  swapped_coordinates: 'Latitude and longitude seem to be swapped.',
  swapped_from_home:
    'Latitude and longitude seem to be swapped, which puts the records far from the rest of the map. If they are right, set the home view there.',
  missing_minus:
    'The coordinates seem to lack a minus sign, which puts the records far from the rest of the map. West and south are negative.',
  needs_projection: 'The coordinates are projected. Name their coordinate system in epsg.',
  unknown_projection: 'The coordinate system is not a known EPSG code.',
  not_projected: 'The coordinates are degrees, but the coordinate system is a projected one.',
  missing_field: 'A mapped column does not exist.',
  id_repeats: 'The id column is not unique.',
  needs_value_field: 'No field with a reading was found. Name one in value.',
  needs_time_zone: 'The times have no time zone. Name one in timeZone.',
  needs_date_order: 'The dates could be month first or day first. Say which in dateOrder.',
  nothing_usable: 'None of the records could be used.',
  unreachable: 'The address could not be reached.',
  private_address: 'The host is on a private network, and is not in CONNECTOR_ALLOWED_HOSTS.',
  timed_out: 'The feed took too long to answer.',
  access_denied: 'The feed refused access. It needs a valid token or password.',
  http_error: 'The feed answered with an HTTP error.',
  feed_error: 'The feed reported an error.',
  too_many_redirects: 'The address redirects too many times.',
  too_many_pages: 'The feed has more than 300 pages.',
  paging_stuck: 'The feed has more records, but repeats the same page.',
  not_a_layer: 'This is not an ArcGIS layer, whose address ends in a number: …/FeatureServer/0.',
  credentials_unreadable: 'The credentials were saved under another SECRET_KEY. Enter them again.',
  server_error: 'The server could not finish.',
};

const ROW_FAULTS: Record<RowFaultCode, string> = {
  no_location: 'It has no location.',
  unreadable_location: 'Its location could not be read.',
  zero_location: 'Its location is 0, 0.',
  out_of_range: 'Its latitude or longitude is out of range.',
  swapped_from_home: 'Its latitude and longitude seem to be swapped.',
  missing_minus: 'Its location seems to lack a minus sign.',
  invalid_shape: 'Its shape is not valid.',
  mixed_shape: 'Its shape mixes points, lines or areas. Give each sort a record of its own.',
  shape_too_detailed: 'Its shape has more than 20,000 points.',
  extra_cells: 'It has more cells than the header has columns.',
  text_too_long: 'A value has more than 4,000 characters.',
  no_id: 'It has no id.',
  repeated_id: 'An earlier record has the same id.',
  unreadable_time: 'Its time could not be read.',
  unreadable_value: 'Its reading is not plainly a number.',
};

function withDetail(sentence: string, detail?: string): string {
  return detail ? `${sentence} (${detail})` : sentence;
}

export function faultMessage({ code, detail }: Fault): string {
  return withDetail(FAULTS[code], detail);
}

export function refusalReason({ code, detail }: RowFault): string {
  return withDetail(ROW_FAULTS[code], detail);
}
