import { MAX_ZOOM } from '@muster/domain/map/viewport';
import { Asset } from 'expo-asset';
import { Map as MapLibre, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import { createContext } from 'react';
import {
  mapLevels,
  type BaseStyle,
  type MapImage,
  type MapSourceProps,
  type MapViewProps,
} from '@/device/map/types';
import { streetMap } from './streetMap';

const REACH_PIXELS = 10;
const LONG_PRESS_MS = 500;

// A phone has its markers in the app, so a map that opens offline must have them here too.
const loadedImages = new Map<string, HTMLImageElement | ImageBitmap>();

type Listeners = Pick<MapViewProps, 'onMove' | 'onPress' | 'onLongPress'>;
type Options = Pick<MapViewProps, 'initialCamera' | 'interactive'> & Listeners;

const isOverlay = (id: string): boolean => !id.startsWith('base-');

function withOverlays(base: StyleSpecification, current: StyleSpecification): StyleSpecification {
  const overlaySources = Object.entries(current.sources).filter(([id]) => isOverlay(id));
  return {
    ...base,
    sources: { ...base.sources, ...Object.fromEntries(overlaySources) },
    layers: [...base.layers, ...current.layers.filter(({ id }) => isOverlay(id))],
  };
}

/** A MapLibre map that answers to the mouse as Mapbox's does to a finger. */
export class Stage {
  readonly map: MapLibre;
  readonly pressListeners = new Map<string, MapSourceProps['onPress']>();
  isRemoved = false;
  private readonly sizeWatcher: ResizeObserver;

  constructor(
    container: HTMLElement,
    private readonly options: Options,
  ) {
    const { initialCamera, interactive, onMove } = options;
    const layers = mapLevels.map(
      (id) => ({ id, type: 'background', layout: { visibility: 'none' } }) as const,
    );
    this.map = new MapLibre({
      container,
      interactive,
      style: { version: 8, sources: {}, layers },
      center: initialCamera,
      zoom: initialCamera.zoom,
      maxZoom: MAX_ZOOM,
      dragRotate: false,
      attributionControl: false,
      trackResize: false,
      // Fading redraws the map some 20 times for each change, which is slow with no graphics card.
      fadeDuration: 0,
    });
    // A covered screen has no size in a browser, while on a phone it keeps its own.
    this.sizeWatcher = new ResizeObserver(() => container.clientWidth > 0 && this.map.resize());
    this.sizeWatcher.observe(container);
    this.map.on('move', () => onMove({ ...this.map.getCenter(), zoom: this.map.getZoom() }));
    // Screenshots wait for this mark to go.
    this.map.on('dataloading', () => container.toggleAttribute('data-drawing', true));
    this.map.on('idle', () => container.toggleAttribute('data-drawing', false));
    this.listenForPresses();
  }

  setBase(style: BaseStyle): void {
    const base = typeof style === 'string' ? streetMap(style) : style;
    this.map.setStyle(withOverlays(base, this.map.getStyle()));
  }

  async addImage(name: string, { image, scale, sdf }: MapImage): Promise<void> {
    if (this.map.hasImage(name)) return;
    const { uri } = typeof image === 'object' ? image : Asset.fromModule(image);
    const data = loadedImages.get(uri) ?? (await this.map.loadImage(uri)).data;
    loadedImages.set(uri, data);
    if (this.isRemoved || this.map.hasImage(name)) return;
    this.map.addImage(name, data, { pixelRatio: scale, sdf });
  }

  remove(): void {
    this.isRemoved = true;
    this.sizeWatcher.disconnect();
    this.map.remove();
  }

  private listenForPresses(): void {
    let downAt = 0;
    this.map.on('mousedown', ({ originalEvent }) => (downAt = originalEvent.timeStamp));
    this.map.on('contextmenu', ({ lngLat }) => this.options.onLongPress({ ...lngLat }));
    this.map.on('click', (event) => {
      const wasHeld = event.originalEvent.timeStamp - downAt > LONG_PRESS_MS;
      if (wasHeld) this.options.onLongPress({ ...event.lngLat });
      else this.press(event);
    });
  }

  private press({ point: { x, y }, lngLat }: MapMouseEvent): void {
    const touched = this.map.queryRenderedFeatures([
      [x - REACH_PIXELS, y - REACH_PIXELS],
      [x + REACH_PIXELS, y + REACH_PIXELS],
    ]);
    const top = touched.find(({ source }) => this.pressListeners.get(source));
    if (!top) return this.options.onPress({ ...lngLat });
    const features = touched.filter(({ source }) => source === top.source);
    this.pressListeners.get(top.source)?.(features, { ...lngLat });
  }
}

export const StageContext = createContext<Stage | null>(null);
