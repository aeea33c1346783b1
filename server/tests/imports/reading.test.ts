import { describe, expect, test } from 'vitest';
import { readFile } from '../../src/modules/sources/formats/file';
import { mapSource } from '../../src/modules/sources/mapping/mapSource';
import { unpack } from '../../src/modules/sources/packing';
import { dbfOfName, MILL_SHP, shapefileWith, UTM_14N, workbookOf, zipOf } from './fixtures';

const type = {
  name: 'Hydrant',
  fields: { properties: { flow: { type: 'number' }, flushed: { type: 'string', format: 'date' } } },
};
const MILL_STREET = { type: 'Point', coordinates: [-96.6998, 40.8112] };

async function read(content, name = 'hydrants.csv', fieldMap = {}) {
  const mapped = await readFile({ name, bytes: Buffer.from(content) }, fieldMap.recordsPath)
    .then((source) => mapSource(source, { kind: 'file', fieldMap, type }))
    .catch(({ fault }) => ({ fault, chunks: [] }));
  return { ...mapped, items: mapped.chunks.flatMap(unpack) };
}

async function objectsIn(...file) {
  const { items } = await read(...file);
  return items.map(({ key, title, geometry, props }) => ({ key, title, geometry, props }));
}

describe('a CSV', () => {
  const CLEAN = 'name,lat,lng,flow\nMill,40.8112,-96.6998,870.5\nUnion,40.813,-96.701,1060\n';

  test.each([
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['a byte order mark', `\uFEFF${CLEAN}`],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['a title row', `Hydrants of Cedar Bend,,,\n\n${CLEAN}`],
    ['a title as wide as the header', `Hydrants,Location,Cedar Bend,May\n${CLEAN}`],
    ['empty rows', CLEAN.replaceAll('\n', '\n,,,\n\n')],
    ['a comma after each record', CLEAN.replace(/(\d)\n/g, '$1,\n')],
    ['other letter case', CLEAN.replace('name,lat,lng,flow', 'NAME,Lat,LNG,Flow')],
  ])('with %s gives the same objects as the clean one', async (_change, content) => {
    const objects = await objectsIn(content);
    expect(objects).toHaveLength(2);
    expect(objects).toEqual(await objectsIn(CLEAN));
  });

  test.each([
    ['X and Y', 'X,Y\n-96.6998,40.8112'],
    ['names that only contain the axis', 'GPS_Lat,GPS_Lon\n40.8112,-96.6998'],
    ['hemispheres', 'lat,lon\n40.8112 N,96.6998 W'],
    ['hemispheres in front of minutes', "lat,lon\nN40° 48.672',W096° 41.988'"],
    ['hemispheres in one cell', 'kind,Position\nDry,40.8112° N 96.6998° W'],
    [
      'WKT below a title that says "Location"',
      'Location,East\nkind,wkt\nDry,POINT (-96.6998 40.8112)',
    ],
    ['WKT', 'the_geom\nPOINT (-96.6998 40.8112)'],
    ['"(lat, lng)" after an address', 'kind,Location\nDry,"12 Mill St\n(40.8112, -96.6998)"'],
  ])('is located by %s', async (_way, content) => {
    expect(await objectsIn(content)).toMatchObject([{ geometry: MILL_STREET }]);
  });

  test.each([
    ['hemispheres in the wrong columns', '76.7 W,40.8 N'],
    ['more than 60 minutes', "40°75'N,96°41'W"],
    ['brackets for a minus', '40.8,(96.7)'],
  ])('refuses a row with %s', async (_fault, row) => {
    const { refused } = await read(`lat,lng\n${row}`);
    expect(refused).toMatchObject([{ code: 'unreadable_location' }]);
  });

  test('that would land in Antarctica has its axes swapped', async () => {
    const { fault } = await read('lat,lng\n-76.7,40.8');
    expect(fault.code).toBe('swapped_coordinates');
  });

  test('with no title column takes the type’s name', async () => {
    expect(await objectsIn('lat,lng\n40.8,-96.7')).toMatchObject([{ title: 'Hydrant' }]);
  });

  test('keeps as text a number that could be read in two ways', async () => {
    expect(await objectsIn('lat,lng,flow\n41,-97,"1,060"')).toMatchObject([
      { props: { flow: '1,060' } },
    ]);
  });

  test('reads thousands once its coordinates show the decimal mark', async () => {
    expect(await objectsIn('lat,lng,flow\n40.8,-96.7,"1,060"')).toMatchObject([
      { props: { flow: 1060 } },
    ]);
  });

  test('reads dates in the order that their column shows', async () => {
    const [{ props }] = await objectsIn('lat,lng,flushed\n41,-97,01/02/2026\n41,-97,25/02/2026');
    expect(props.flushed).toBe('2026-02-01');
  });

  test('keeps as text a date that could be read in two ways', async () => {
    const [{ props }] = await objectsIn('lat,lng,flushed\n41,-97,01/02/2026');
    expect(props.flushed).toBe('01/02/2026');
  });

  test('keeps rows apart whose id column repeats', async () => {
    expect(await objectsIn('id,lat,lng\nA,40.8,-96.7\nA,40.9,-96.7')).toHaveLength(2);
  });

  test('keeps identical rows apart', async () => {
    expect(await objectsIn('lat,lng\n40.8,-96.7\n40.8,-96.7')).toHaveLength(2);
  });

  test('cannot go by a chosen id column that repeats', async () => {
    const { fault } = await read('zone,lat,lng\nA,40.8,-96.7\nA,40.9,-96.7', 'a.csv', {
      id: 'zone',
    });
    expect(fault).toEqual({ code: 'id_repeats', detail: 'zone: A' });
  });

  test('refuses a row whose cells have shifted', async () => {
    const { refused } = await read('name,lat,lng\nMill,40.8,-96.7\nGate,12,40.8,-96.7');
    expect(refused).toMatchObject([{ row: 3, code: 'extra_cells' }]);
  });

  test('refuses a row whose cells have shifted into a blank last column', async () => {
    const { refused } = await read(`${CLEAN}Gate,12,40.8,-96.7,`);
    expect(refused).toMatchObject([{ row: 4, code: 'extra_cells' }]);
  });
});

describe('other formats', () => {
  const ROWS = [
    ['Name', 'Lat', 'Lon', 'ZIP'],
    ['Mill', 40.8112, -96.6998, '01234'],
  ];
  const PLACEMARK =
    '<Placemark><Point><coordinates>-96.6998,40.8112</coordinates></Point></Placemark>';

  test('a workbook is read from below its title row', async () => {
    const workbook = workbookOf({ Hydrants: [['Hydrants'], ...ROWS] });
    expect(await objectsIn(workbook, 'a.xlsx')).toMatchObject([
      { title: 'Mill', geometry: MILL_STREET, props: { ZIP: '01234' } },
    ]);
  });

  test.each([
    ['a chart', 'chart'],
    [
      'an explanation of its columns',
      [
        ['Lat', 'Degrees north'],
        ['Lon', 'Degrees east'],
      ],
    ],
  ])('a workbook is read past a sheet with %s', async (_content, About) => {
    const workbook = workbookOf({ About, Hydrants: ROWS });
    expect(await objectsIn(workbook, 'a.xlsx')).toMatchObject([{ title: 'Mill' }]);
  });

  test.each([
    ['00000', '00412'],
    ['000\\-00', '004-12'],
    ['&quot;H-&quot;0000', 'H-0412'],
    ['0.00', 412],
    ['0&quot; psi&quot;', 412],
  ])('a workbook’s 412 in the format %s is read as %j', async (format, Tag) => {
    const rows = [
      ['Lat', 'Lon', 'Tag'],
      [40.8, -96.7, 412],
    ];
    const [{ props }] = await objectsIn(workbookOf({ Hydrants: rows }, format), 'a.xlsx');
    expect(props).toEqual({ Tag });
  });

  test('a collection of a point and a line is refused as mixed', async () => {
    const line = { type: 'LineString', coordinates: [MILL_STREET.coordinates, [-96.6, 40.9]] };
    const { refused } = await read(
      JSON.stringify({ geometries: [MILL_STREET, line] }),
      'a.geojson',
    );
    expect(refused).toMatchObject([{ code: 'mixed_shape' }]);
  });

  test.each(['-96.7, 40.8, 0 -96.6, 40.9, 0', '-96.7,40.8, -96.6,40.9'])(
    'a KML line is read from "%s"',
    async (text) => {
      const kml = `<kml><Placemark><LineString><coordinates>${text}</coordinates></LineString></Placemark></kml>`;
      const [{ geometry }] = await objectsIn(kml, 'a.kml');
      expect(geometry.coordinates).toEqual([
        [-96.7, 40.8],
        [-96.6, 40.9],
      ]);
    },
  );

  test('GeoJSON’s own coordinate system wins over a picked one', async () => {
    const crs = { properties: { name: 'urn:ogc:def:crs:EPSG::2263' } };
    const features = [{ geometry: { type: 'Point', coordinates: [1041150, 220683] } }];
    const { epsg } = await read(JSON.stringify({ crs, features }), 'a.geojson', { epsg: 3857 });
    expect(epsg).toBe(2263);
  });

  test('JSON keeps every digit of a long whole number', async () => {
    const [{ props }] = await objectsIn(
      '[{"id":12345678901234567891,"lat":40.8,"lng":-96.7}]',
      'a.json',
    );
    expect(props.id).toBe('12345678901234567891');
  });

  test('KML gives up the fields in its description’s table, without the markup', async () => {
    const kml = `<kml><Placemark><name>Mill</name>
      <description><![CDATA[<table><tr><td>Flow</td><td>870</td></tr></table><script>run()</script>]]></description>
      <Point><coordinates>-96.6998,40.8112,0</coordinates></Point></Placemark></kml>`;
    const [{ geometry, props }] = await objectsIn(kml, 'a.kml');
    expect({ geometry, props }).toEqual({ geometry: MILL_STREET, props: { flow: 870 } });
  });

  test('a picture that KML lays over the ground makes no object', async () => {
    const box = '<north>41</north><south>40</south><east>-96</east><west>-97</west>';
    const kml = `<kml>${PLACEMARK}<GroundOverlay><LatLonBox>${box}</LatLonBox></GroundOverlay></kml>`;
    expect(await objectsIn(kml, 'a.kml')).toMatchObject([{ geometry: MILL_STREET }]);
  });

  test('a KMZ is read past a document that only links to its layer', async () => {
    const kmz = zipOf({
      'doc.kml': '<kml><NetworkLink><Link><href>layers/a.kml</href></Link></NetworkLink></kml>',
      'layers/a.kml': `<kml>${PLACEMARK}</kml>`,
    });
    expect(await objectsIn(kmz, 'a.kmz')).toMatchObject([{ geometry: MILL_STREET }]);
  });
});

describe('a shapefile', () => {
  test('uses the system in its .prj', async () => {
    const [{ geometry }] = await objectsIn(shapefileWith({ 'a.prj': UTM_14N }), 'a.zip');
    expect(geometry.coordinates).toEqual([expect.closeTo(-99), expect.closeTo(40.65)]);
  });

  test('finds its fields in a .dbf of other letter case', async () => {
    const zip = zipOf({ 'a.shp': MILL_SHP, 'A.DBF': dbfOfName('Mill'), 'a.prj': UTM_14N });
    expect(await objectsIn(zip, 'a.zip')).toMatchObject([{ title: 'Mill' }]);
  });

  test.each([
    ['no .dbf', 'bad_shapefile', zipOf({ 'a.shp': MILL_SHP, 'a.prj': UTM_14N })],
    ['no .prj', 'needs_projection', zipOf({ 'a.shp': MILL_SHP, 'a.dbf': dbfOfName('Mill') })],
    [
      'an unnamed encoding',
      'shapefile_encoding',
      shapefileWith({ 'a.dbf': dbfOfName('Café', 'latin1') }),
    ],
    [
      'the datum of 1927',
      'unknown_projection',
      shapefileWith({ 'a.prj': UTM_14N.replace('D_WGS_1984', 'D_North_American_1927') }),
    ],
  ])('with %s is answered with %s', async (_fault, code, zip) => {
    expect((await read(zip, 'a.zip')).fault.code).toBe(code);
  });
});

test.each([
  ['no_records', 'a.csv', ''],
  ['no_location_fields', 'a.csv', 'name,address\nMill,12 Mill St'],
  ['rival_location_fields', 'a.csv', 'old_lat,old_lng,new_lat,new_lng\n40,-96,41,-97'],
  ['swapped_coordinates', 'a.csv', 'lat,lng\n-96.7,40.8'],
  ['bad_csv', 'a.csv', 'name,lat,lng\n"Mill,40.8,-96.7\nUnion,40.9,-96.7'],
  ['not_utf8', 'a.csv', Buffer.from('name,lat,lng\nCafé,40.8,-96.7', 'latin1')],
  ['web_page', 'a.csv', '<!DOCTYPE html><p>Sign in'],
  ['too_many_records', 'a.csv', `lat,lng${'\n40,-96'.repeat(250_001)}`],
  ['bad_json', 'a.geojson', '{"features": ['],
  ['bad_xml', 'a.kml', '<kml><Placemark>'],
  ['bad_zip', 'a.xlsx', 'name,lat,lng'],
  ['several_layers', 'a.zip', zipOf({ 'a.shp': '', 'b.shp': '' })],
  ['too_large', 'a.zip', zipOf({ 'a.shp': new Uint8Array(51 * 1024 * 1024) })],
  ['unknown_format', 'a.pdf', '%PDF'],
])('a file that cannot be used is answered with %s', async (code, name, content) => {
  expect((await read(content, name)).fault.code).toBe(code);
});
