import type { Camera } from '@muster/domain/map/viewport';
import {
  createContext,
  use,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';
import type { MapAdapter, MapSourceProps, MapViewProps } from '@/device/map/types';

type ViewProps = Omit<MapViewProps, 'ref'>;

export class MountedMap {
  camera: Camera;
  readonly sources = new Set<MapSourceProps>();

  constructor(public props: ViewProps) {
    this.camera = props.initialCamera;
  }

  receive(props: ViewProps): void {
    this.props = props;
  }

  moveTo(camera: Camera): void {
    this.camera = camera;
    this.props.onMove(camera);
  }
}

const MountedContext = createContext<MountedMap | null>(null);

function Source(props: MapSourceProps): null {
  const map = use(MountedContext);
  useLayoutEffect(() => {
    map?.sources.add(props);
    return () => void map?.sources.delete(props);
  }, [map, props]);
  return null;
}

/** Map components that draw nothing, and note what they were asked to draw. */
export function createRecorder(): Pick<MapAdapter, 'View' | 'Source'> & { mounted: MountedMap[] } {
  const mounted: MountedMap[] = [];

  function View({ ref, ...props }: MapViewProps): ReactElement {
    const [map] = useState(() => new MountedMap(props));
    useImperativeHandle(ref, () => map, [map]);
    useLayoutEffect(() => map.receive(props));
    useLayoutEffect(() => {
      mounted.push(map);
      return () => void mounted.splice(mounted.indexOf(map), 1);
    }, [map]);
    return <MountedContext value={map}>{props.children}</MountedContext>;
  }

  return { View, Source, mounted };
}
