import type { LatLng } from '@muster/domain/geometry/schema';
import type { Subject } from '@muster/domain/positions/frame';
import type { LivePosition } from '@muster/domain/positions/position';
import { tileCentreOf } from '@muster/domain/positions/tiles';
import type { Audience } from '@muster/domain/sync/audience';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../../database/transaction';
import { readNews, type StoredPosition } from './queries';
import { TileIndex } from './tileIndex';

/** One version of a subject's position. A change makes a new object. */
export interface Tracked {
  /** The same object for as long as only the position changes. */
  subject: Subject;
  audiences: Audience[];
  position: LivePosition;
  recordedAtMs: number;
  tileCentre: LatLng;
}

/**
 * This process's copy of the positions table, and of who is at which incident. It asks the database
 * what changed, so it hears of every process's writes and misses none over an outage.
 */
export class Mirror {
  private readonly tracked = new Map<string, Tracked>();
  private incidentsByUser = new Map<string, string[]>();
  private rosters = new Map<string, string[]>();
  private allTiles: TileIndex | undefined;
  private snapshot: string | undefined;
  private lastKey = 0;

  /** The tiles that each subject left or entered at the last refresh. */
  changedTiles = new TileIndex();
  /** Those whose fellow participants changed at the last refresh. */
  regroupedUserIds = new Set<string>();

  constructor(private readonly db: Database) {}

  get(subjectId: string): Tracked | undefined {
    return this.tracked.get(subjectId);
  }

  get tiles(): TileIndex {
    return (this.allTiles ??= this.byTile(this.tracked.values()));
  }

  incidentIdsOf(userId: string): string[] {
    return this.incidentsByUser.get(userId) ?? [];
  }

  async refresh(): Promise<void> {
    const news = await readNews(this.db, this.snapshot, this.tracked);
    const changed: Tracked[] = [];
    for (const position of news.written) {
      const before = this.tracked.get(position.id);
      const after = this.track(position, before);
      this.tracked.set(position.id, after);
      changed.push(after, before ?? after);
    }
    for (const id of news.removedIds) {
      const before = this.tracked.get(id);
      if (before) changed.push(before);
      this.tracked.delete(id);
    }
    this.snapshot = news.snapshot;
    this.regroup(new Map(news.rosters.map(({ id, participantIds }) => [id, participantIds])));
    this.changedTiles = this.byTile(changed);
    this.allTiles = undefined;
  }

  private byTile(positions: Iterable<Tracked>): TileIndex {
    const index = new TileIndex();
    for (const { audiences, tileCentre, subject } of positions) {
      const groups = [...audiences, ...this.incidentIdsOf(subject.subjectId)];
      for (const group of groups) index.add(group, tileCentre, subject.subjectId);
    }
    return index;
  }

  private track({ audiences, ...position }: StoredPosition, before: Tracked | undefined): Tracked {
    const { subjectId, subjectKind, label, departmentId, connectorId } = position;
    const key = before?.subject.key ?? (this.lastKey += 1);
    const subject = { key, subjectId, subjectKind, label, departmentId, connectorId };
    return {
      subject: before && isDeepStrictEqual(before.subject, subject) ? before.subject : subject,
      audiences,
      position,
      recordedAtMs: Date.parse(position.recordedAt),
      tileCentre: tileCentreOf(position),
    };
  }

  private regroup(rosters: Map<string, string[]>): void {
    const regrouped = [...this.rosters, ...rosters].flatMap(([id, userIds]) =>
      isDeepStrictEqual(this.rosters.get(id), rosters.get(id)) ? [] : userIds,
    );
    this.regroupedUserIds = new Set(regrouped);
    this.rosters = rosters;
    this.incidentsByUser = new Map();
    for (const [incidentId, userIds] of rosters) {
      for (const id of userIds) {
        this.incidentsByUser.set(id, [...(this.incidentsByUser.get(id) ?? []), incidentId]);
      }
    }
  }
}
