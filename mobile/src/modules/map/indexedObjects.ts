import { anchorsOf } from '@muster/domain/map/anchors';
import { MarkerGrid } from '@muster/domain/map/markerGrid';
import { ShapeIndex } from '@muster/domain/map/shapeIndex';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Core } from '@/services/core';
import type { Local } from '@/store/records';
import { isHiddenBy } from './layerRule';
import { focusStore, layersStore } from './stores';

/** The shown objects that may be clustered. */
export interface Crowd {
  objects: Map<string, Local<MapObject>>;
  grid: MarkerGrid;
  shapes: ShapeIndex;
}

interface Indexed {
  /** Its parts change in place, and it is wrapped anew whenever they have. */
  crowd: Crowd;
  /** Those that layers hide too. */
  hazards: Local<MapObject>[];
  isEmpty: boolean;
}

/** Keeps the objects arranged for drawing, at a cost of only what changed. */
export class IndexedObjects {
  private readonly ids = new Set<string>();
  private readonly hazards = new Map<string, Local<MapObject>>();
  private readonly crowd: Crowd = {
    objects: new Map(),
    grid: new MarkerGrid(),
    shapes: new ShapeIndex(),
  };
  readonly store = createStore<Indexed>(() => ({ crowd: this.crowd, hazards: [], isEmpty: true }));

  constructor(private readonly services: Pick<Core, 'records' | 'stores'>) {
    const { records, stores } = services;
    this.update(records.all(objectRecords).map(({ id }) => id));
    records.subscribe(objectRecords, (ids) => this.update(ids));
    stores.get(layersStore).subscribe((now, before) => {
      if (now.hidden !== before.hidden) this.update([...this.ids]);
    });
    stores.get(focusStore).subscribe((now, before) => {
      const selections = [now.selection, before.selection];
      this.update(selections.flatMap((each) => (each?.kind === 'object' ? each.id : [])));
    });
  }

  private update(ids: string[]): void {
    const { records, stores } = this.services;
    const { hidden } = stores.get(layersStore).getState();
    const { selection } = stores.get(focusStore).getState();
    const selectedId = selection?.kind === 'object' ? selection.id : null;
    let hasCrowdChanged = false;

    for (const id of ids) {
      const object = records.get(objectRecords, id);
      if (object) this.ids.add(id);
      else this.ids.delete(id);
      if (object?.isHazard) this.hazards.set(id, object);
      else this.hazards.delete(id);

      const standsApart = !object || object.isHazard || id === selectedId;
      const member = standsApart || isHiddenBy(hidden, object) ? undefined : object;
      if (member === this.crowd.objects.get(id)) continue;
      if (member) this.join(member);
      else this.leave(id);
      hasCrowdChanged = true;
    }

    const hazards = [...this.hazards.values()];
    this.store.setState((before) => ({
      crowd: hasCrowdChanged ? { ...this.crowd } : before.crowd,
      hazards: shallow(hazards, before.hazards) ? before.hazards : hazards,
      isEmpty: this.ids.size === 0,
    }));
  }

  private join(object: MapObject): void {
    this.crowd.objects.set(object.id, object);
    this.crowd.grid.set(object.id, anchorsOf(object.geometry));
    this.crowd.shapes.set(object.id, object.geometry);
  }

  private leave(id: string): void {
    this.crowd.objects.delete(id);
    this.crowd.grid.delete(id);
    this.crowd.shapes.delete(id);
  }
}
