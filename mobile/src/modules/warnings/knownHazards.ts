import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { HazardIndex } from '@muster/domain/warnings/hazardIndex';
import type { Move } from '@muster/domain/warnings/move';
import type { Records } from '@/store/records';

/** The hazards among the phone's objects, indexed anew only when one of them changes. */
export class KnownHazards {
  private readonly hazards: Map<string, MapObject>;
  private index: HazardIndex<MapObject> | undefined;

  constructor(private readonly records: Records) {
    const hazards = records.all(objectRecords).filter(({ isHazard }) => isHazard);
    this.hazards = new Map(hazards.map((hazard) => [hazard.id, hazard]));
  }

  has(id: string): boolean {
    return this.hazards.has(id);
  }

  /** Returns whether any of the changed objects is or was a hazard. */
  update(changedIds: string[]): boolean {
    let hasChanged = false;
    for (const id of changedIds) {
      const object = this.records.get(objectRecords, id);
      if (this.hazards.delete(id) || object?.isHazard) hasChanged = true;
      if (object?.isHazard) this.hazards.set(id, object);
    }
    if (hasChanged) this.index = undefined;
    return hasChanged;
  }

  near(move: Move, metres: number): MapObject[] {
    this.index ??= new HazardIndex([...this.hazards.values()]);
    return this.index.near(move, metres);
  }
}
