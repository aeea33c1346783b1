import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, PixelRatio, Platform } from 'react-native';
import '@rnmapbox/maps/setup-jest';
import { nativeMap } from '@/device/map/native';
import { plainStyle } from '@/modules/map/drawing/baseStyles';
import { clusterLayers } from '@/modules/map/drawing/clusters';
import { markerLayers } from '@/modules/map/drawing/markerLayers';
import { shapeLayers, zoneLayers } from '@/modules/map/drawing/objects';
import { sketchLayers } from '@/modules/map/drawing/sketch';

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
const POINT = { type: 'Point', coordinates: [-96.7, 40.8] };
const PLACE = { lat: 40.8, lng: -96.7 };

// Both platforms have these events, but the maker's mock lacks them.
Object.assign(RNMBXModule.EventTypes, {
  MapLoadingError: 'MapLoadingError',
  CameraChanged: 'CameraChanged',
});

const native = (name) => screen.UNSAFE_root.findAll(({ type }) => type === name);
const emit = (name, handler, nativeEvent) =>
  act(() => native(name)[0].props[handler]({ nativeEvent }));

function renderMap(changes = {}) {
  const props = {
    ref: createRef(),
    initialCamera: { ...PLACE, zoom: 14 },
    baseStyle: 'street',
    images: {},
    interactive: true,
    creditsAt: { left: 8, bottom: 8 },
    onMove: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onStyleFailed: jest.fn(),
    ...changes,
  };
  render(<nativeMap.View {...props} />);
  return props;
}

async function layOut() {
  await act(async () => {});
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

async function showMap(changes?) {
  const props = renderMap(changes);
  await layOut();
  return props;
}

const source = (props) => (
  <nativeMap.Source id="test" level="zones" data={POINT} layers={zoneLayers} {...props} />
);

test('nothing that needs the token happens until it is set', async () => {
  RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  renderMap();
  await act(async () => {});

  expect(screen.toJSON()).toBeNull();
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('telemetry is turned off once, however many maps are shown', async () => {
  await showMap();
  await showMap();

  expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test('the logo and the attribution are kept', async () => {
  await showMap();

  expect(native('RNMBXMapView')[0].props).toMatchObject({
    logoEnabled: true,
    attributionEnabled: true,
  });
});

test('a style of the app’s own is handed over as JSON, with fonts', async () => {
  await showMap({ baseStyle: plainStyle('#fff') });

  const style = JSON.parse(native('RNMBXMapView')[0].props.styleURL);
  expect(style).toMatchObject({ version: 8, glyphs: expect.stringContaining('{fontstack}') });
});

test.each(
  Object.entries({
    markers: markerLayers({ recedes: true }),
    clusterLayers,
    shapeLayers,
    zoneLayers,
    sketchLayers,
  }),
)('the library accepts all of %s, bound to their source and level', async (_, layers) => {
  await showMap({ children: source({ layers }) });

  const drawn = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.sourceID === 'test',
  );
  const [lowestLevel] = native('RNMBXBackgroundLayer');
  expect(drawn.map(({ props }) => props.belowLayerID)).toEqual(
    layers.map(() => lowestLevel.props.id),
  );
});

test.each(['onPress', 'onLongPress'])('%s gives the place under the finger', async (handler) => {
  const props = await showMap();

  emit('RNMBXMapView', handler, { payload: JSON.stringify({ geometry: POINT }) });

  expect(props[handler]).toHaveBeenCalledWith(PLACE);
});

test('a tap on a source gives its features and the place', async () => {
  const onPress = jest.fn();
  const features = [{ type: 'Feature', geometry: POINT, properties: { id: 'a' } }];
  await showMap({ children: source({ onPress }) });

  const payload = { features, coordinates: { latitude: 40.8, longitude: -96.7 } };
  emit('RNMBXShapeSource', 'onMapboxShapeSourcePress', { payload });

  expect(onPress).toHaveBeenCalledWith(features, PLACE);
});

test('a moving camera is reported', async () => {
  const { onMove } = await showMap();

  emit('RNMBXMapView', 'onCameraChanged', {
    payload: { properties: { center: POINT.coordinates, zoom: 9 } },
  });

  expect(onMove).toHaveBeenCalledWith({ ...PLACE, zoom: 9 });
});

test('a move is sent to the native camera', async () => {
  const { ref } = await showMap();

  await act(async () => ref.current.moveTo({ ...PLACE, zoom: 17 }, 500));

  const [, stop] = RNMBXCameraModule.updateCameraStop.mock.lastCall;
  expect(stop).toMatchObject({
    zoom: 17,
    duration: 500,
    centerCoordinate: expect.stringContaining('[-96.7,40.8]'),
  });
});

test('a move that comes before the map exists becomes its first view', async () => {
  const { ref } = renderMap();

  act(() => ref.current.moveTo({ ...PLACE, zoom: 17 }, 500));
  await layOut();

  expect(native('RNMBXCamera')[0].props.defaultStop.zoom).toBe(17);
});

test('an error before the style has loaded is a failed style', async () => {
  const { onStyleFailed } = await showMap();

  emit('RNMBXMapView', 'onMapChange', { type: 'MapLoadingError', payload: {} });

  expect(onStyleFailed).toHaveBeenCalled();
});

test('a missing tile is not a failed style', async () => {
  const { onStyleFailed } = await showMap();
  emit('RNMBXMapView', 'onMapChange', { type: 'DidFinishLoadingStyle', payload: {} });

  emit('RNMBXMapView', 'onMapChange', { type: 'MapLoadingError', payload: {} });

  expect(onStyleFailed).not.toHaveBeenCalled();
});

test('a tap reaches as far as a finger, in the unit that each platform measures in', async () => {
  await showMap({ children: source({ onPress: jest.fn() }) });

  const size = Platform.select({ ios: 44, android: PixelRatio.getPixelSizeForLayoutSize(44) });
  expect(native('RNMBXShapeSource')[0].props.hitbox).toEqual({ width: size, height: size });
});
