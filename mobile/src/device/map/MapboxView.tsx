import { toLatLng, toPosition } from '@muster/domain/geometry/distance';
import type { Position } from '@muster/domain/geometry/schema';
import { MAX_ZOOM } from '@muster/domain/map/viewport';
import {
  BackgroundLayer,
  Camera,
  Images,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ceilingOf } from './MapboxSource';
import { mapLevels, type BaseStyle, type MapViewProps } from './types';

const STYLE_URLS = {
  street: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
  satellite: 'mapbox://styles/mapbox/satellite-streets-v12',
};
const GLYPHS_URL = 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf';
const LOGO_WIDTH = 88;
const INVISIBLE = { visibility: 'none' } as const;

/** `styleURL` takes an address or a whole style as JSON. */
function styleUrlOf(style: BaseStyle): string {
  if (typeof style === 'string') return STYLE_URLS[style];
  return JSON.stringify({ ...style, glyphs: GLYPHS_URL });
}

let isTelemetryOff = false;

/** On Android each call makes a hidden map view, which needs the token and is never destroyed. */
function turnTelemetryOffOnce(): void {
  if (!isTelemetryOff) setTelemetryEnabled(false);
  isTelemetryOff = true;
}

// On Android a map view crashes without the token.
function useIsAuthorized(): boolean {
  const [isAuthorized, setAuthorized] = useState(false);
  useEffect(() => {
    async function authorize(): Promise<void> {
      await setAccessToken(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? null);
      turnTelemetryOffOnce();
      setAuthorized(true);
    }
    void authorize();
  }, []);
  return isAuthorized;
}

function StyledMap({
  ref,
  styleUrl,
  ...props
}: MapViewProps & { styleUrl: string }): ReactElement | null {
  const { initialCamera, images, interactive, creditsAt, children } = props;
  const isAuthorized = useIsAuthorized();
  const hasStyleLoaded = useRef(false);
  const camera = useRef<Camera>(null);
  const [start, setStart] = useState(initialCamera);

  useImperativeHandle(ref, () => ({
    moveTo(target, animationDuration) {
      // The camera mounts only after the token is set and the view is laid out.
      if (!camera.current) {
        setStart(target);
        return props.onMove(target);
      }
      camera.current.setCamera({
        centerCoordinate: toPosition(target),
        zoomLevel: target.zoom,
        animationMode: animationDuration > 0 ? 'easeTo' : 'none',
        animationDuration,
      });
    },
  }));

  if (!isAuthorized) return null;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={styleUrl}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      requestDisallowInterceptTouchEvent={interactive}
      // Android cannot clip a surface to the rounded card that a still map sits in.
      surfaceView={interactive}
      scaleBarEnabled={false}
      logoPosition={creditsAt}
      attributionPosition={{ ...creditsAt, left: creditsAt.left + LOGO_WIDTH }}
      onCameraChanged={({ properties: { center, zoom } }) =>
        props.onMove({ ...toLatLng(center as Position), zoom })
      }
      onPress={({ geometry }) => props.onPress(toLatLng(geometry.coordinates as Position))}
      onLongPress={({ geometry }) => props.onLongPress(toLatLng(geometry.coordinates as Position))}
      onDidFinishLoadingStyle={() => (hasStyleLoaded.current = true)}
      onMapLoadingError={() => {
        if (!hasStyleLoaded.current) props.onStyleFailed();
      }}
    >
      <Camera
        ref={camera}
        defaultSettings={{ centerCoordinate: toPosition(start), zoomLevel: start.zoom }}
        maxZoomLevel={MAX_ZOOM}
      />
      <Images images={images} />
      {mapLevels.map((level) => (
        <BackgroundLayer key={level} id={ceilingOf(level)} style={INVISIBLE} />
      ))}
      {children}
    </MapView>
  );
}

export function MapboxView(props: MapViewProps): ReactElement {
  const styleUrl = styleUrlOf(props.baseStyle);
  // Errors do not say what failed, so in a shared view the last style's tiles could fail the next.
  return <StyledMap key={styleUrl} styleUrl={styleUrl} {...props} />;
}
