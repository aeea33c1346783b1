import { shapefileWith, workbookOf, zipOf } from '../../imports/fixtures';

const POINT = { type: 'Point', coordinates: [-96.6998, 40.8112] };
const ROW = {
  id: 1,
  name: 'Mill Street',
  lat: 40.8112,
  lng: -96.6998,
  seen: '2027-01-05T10:00:00Z',
};
const RING = '40,-97 41,-97 41,-96 40,-97';

const CSV = `${Object.keys(ROW)}\n${Object.values(ROW)}\n2,"Union, north",40.813,-96.701,\n`;
const GEOJSON = JSON.stringify({
  type: 'FeatureCollection',
  features: [{ type: 'Feature', properties: ROW, geometry: POINT }],
});
const KML = `<kml><Document><Placemark><name>Main</name><LineString>
  <coordinates>-96.7,40.8 -96.6,40.9</coordinates></LineString></Placemark></Document></kml>`;

/** A small, sound file of each format that can be imported. */
export const FILES = {
  'table.csv': CSV,
  'shapes.csv': 'name,wkt\nPark,"POLYGON ((-97 40, -97 41, -96 41, -97 40))"',
  'table.xlsx': workbookOf({ Hydrants: [Object.keys(ROW), Object.values(ROW)] }),
  'table.json': JSON.stringify([ROW]),
  'layer.geojson': GEOJSON,
  'layer.kml': KML,
  'layer.kmz': zipOf({ 'doc.kml': KML }),
  'shapefile.zip': shapefileWith({ 'a.cpg': 'UTF-8' }),
};

/** A small, sound page of each format of feed. */
export const FEEDS = {
  json: JSON.stringify({ data: { calls: [ROW] } }),
  geojson: GEOJSON,
  csv: CSV,
  socrata: JSON.stringify([ROW]),
  arcgis: JSON.stringify({
    spatialReference: { wkid: 4326 },
    features: [{ attributes: { OBJECTID: 1 }, geometry: { x: ROW.lng, y: ROW.lat } }],
  }),
  sensorthings: JSON.stringify({
    value: [
      {
        '@iot.id': 1,
        Thing: { Locations: [{ location: POINT }] },
        Observations: [{ result: 7.5, phenomenonTime: ROW.seen }],
      },
    ],
  }),
  mastodon: JSON.stringify([
    { id: '9', content: '<p>Smoke</p>', created_at: ROW.seen, account: { acct: 'streets' } },
  ]),
  georss: '<feed><entry><id>1</id><georss:point>40.81 -96.7</georss:point></entry></feed>',
  cap: `<alert><identifier>A</identifier><status>Actual</status><msgType>Alert</msgType>
    <scope>Public</scope><info><event>Tornado</event><expires>${ROW.seen}</expires>
    <area><polygon>${RING}</polygon><circle>41,-96 20</circle></area></info></alert>`,
};
