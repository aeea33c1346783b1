import type { Viewer } from '@muster/domain/accounts/roles';
import type { Bounds } from '@muster/domain/geometry/bounds';
import { audiencesOf, type Audience } from '@muster/domain/sync/audience';
import type { Mirror, Tracked } from './mirror';
import type { TileIndex } from './tileIndex';

/** The part of the mirror that one member of staff may see, by the rule of `positionVisibleTo`. */
export class Sight {
  private readonly audiences: Set<Audience>;

  constructor(
    private readonly mirror: Mirror,
    private readonly viewer: Viewer,
  ) {
    this.audiences = new Set(audiencesOf(viewer));
  }

  /** An id may come more than once. */
  idsIn(tiles: TileIndex, area: Bounds): string[] {
    return tiles.idsIn([...this.audiences, ...this.mirror.incidentIdsOf(this.viewer.id)], area);
  }

  find(subjectId: string): Tracked | undefined {
    const tracked = this.mirror.get(subjectId);
    const isInAudience = tracked?.audiences.some((name) => this.audiences.has(name));
    return isInAudience || this.isFellow(subjectId) ? tracked : undefined;
  }

  private isFellow(subjectId: string): boolean {
    const theirs = this.mirror.incidentIdsOf(subjectId);
    return this.mirror.incidentIdsOf(this.viewer.id).some((id) => theirs.includes(id));
  }
}
