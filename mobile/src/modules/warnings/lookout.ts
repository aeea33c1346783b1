import type { Fix } from '@muster/domain/geometry/fix';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { MINUTE_MS } from '@muster/domain/time';
import { arrivalRecords } from '@muster/domain/warnings/arrival';
import { moveTo, PRESENCE_MS, type Move } from '@muster/domain/warnings/move';
import { applyRule, lookoutRadius, type Check } from '@muster/domain/warnings/rule';
import { acknowledge, warningRecords, type Warning } from '@muster/domain/warnings/warning';
import { currentUser } from '@/services/profile';
import { serverNow } from '@/services/serverTime';
import { oncePerApp, type Services } from '@/services/services';
import { KnownHazards } from './knownHazards';
import { forgetObjects, keepForgettingLostObjects } from './lostObjects';
import { myWarnings, saveWarnings } from './myWarnings';
import { giveAllClears, tellOfArrivals } from './news';
import { warningReporter } from './reporter';
import { compareWithServer } from './serverWarnings';
import { soundWarnings } from './sounding';
import { msBetween, trail } from './trail';

/** Applies the warning rule to every fix and every change of a hazard. It needs no screen. */
class Lookout {
  private readonly hazards: KnownHazards;
  private lookedAt = 0;

  constructor(private readonly services: Services) {
    const { records } = services;
    this.hazards = new KnownHazards(records);
    records.subscribe(objectRecords, (ids) => this.followObjects(ids));
    records.subscribe(warningRecords, () => this.review());
    records.subscribe(arrivalRecords, () => this.review());
    keepForgettingLostObjects(services);
  }

  /** Resolves once any warning has been handed to the system. It waits for no network. */
  async see(fix: Fix): Promise<void> {
    const { services } = this;
    if (!services.account.user) return;
    const previous = trail(services).latest;
    const sinceMs = previous ? msBetween(previous, fix) : 0;
    // In front, fixes come from both the screen's watch and the task, and one may lag.
    const isLagging = sinceMs < 0 && sinceMs > -MINUTE_MS;
    const wasClockSetBack = Date.now() < this.lookedAt;
    if (isLagging && !wasClockSetBack) return;
    this.lookedAt = Date.now();
    if (sinceMs >= PRESENCE_MS) this.assumeLeft();

    trail(services).add(fix);
    giveAllClears(services);
    await this.check(moveTo(fix, previous));
    void warningReporter(services).send();
  }

  /** Looks around again from the latest fix, as something other than the position has changed. */
  review(): void {
    const fix = trail(this.services).latestWithin(PRESENCE_MS);
    giveAllClears(this.services);
    if (fix) void this.check(moveTo(fix));
    compareWithServer(this.services);
  }

  private async check(move: Move): Promise<void> {
    const { services } = this;
    const user = currentUser(services);
    if (!user) return;
    const { alertRadiusM } = user;
    const { sounded, moved } = applyRule(
      this.hazards.near(move, lookoutRadius(alertRadiusM)),
      myWarnings(services),
      this.checkOf(move, alertRadiusM),
    );

    // Saved warnings and the saved fix must agree, or a restart would look like a move.
    if (sounded.length > 0 || moved.length > 0) trail(services).save();
    saveWarnings(services, moved);
    const sounding = soundWarnings(services, sounded);
    warningReporter(services).add(sounded.map(({ hazard }) => hazard.id));
    tellOfArrivals(services, move.to, alertRadiusM);
    await sounding;
  }

  private checkOf(move: Move, alertRadiusM: number): Check {
    const { services } = this;
    const newId = services.device.randomId;
    return { move, alertRadiusM, now: Date.now(), serverNow: serverNow(services), newId };
  }

  /** Whoever adds a hazard knows of it where they stand. Entering its zone later still sounds. */
  private acknowledgeOwn(added: MapObject[]): void {
    const { services } = this;
    const user = currentUser(services);
    const fix = trail(services).latestWithin(PRESENCE_MS);
    if (!user || !fix) return;
    const { sounded } = applyRule(added, [], this.checkOf(moveTo(fix), user.alertRadiusM));
    const acknowledged = sounded.map(({ warning }) => acknowledge(warning, Date.now()));
    saveWarnings(services, acknowledged);
  }

  private hazardsJustAddedHere(ids: string[]): MapObject[] {
    const { records, copy } = this.services;
    return ids
      .filter((id) => !this.hazards.has(id) && !copy.get(objectRecords.name, id))
      .flatMap((id) => records.get(objectRecords, id) ?? [])
      .filter(({ isHazard, pendingLocal }) => isHazard && pendingLocal);
  }

  /** After long without a fix, an old acknowledgement must not silence a return. */
  private assumeLeft(): void {
    const left = myWarnings(this.services).map((warning): Warning => ({
      ...warning,
      whereabouts: 'away',
      hasLeft: true,
    }));
    saveWarnings(this.services, left);
  }

  private followObjects(ids: string[]): void {
    const { services } = this;
    const goneIds = ids.filter((id) => !services.records.get(objectRecords, id));
    forgetObjects(services, goneIds);
    this.acknowledgeOwn(this.hazardsJustAddedHere(ids));
    if (this.hazards.update(ids)) this.review();
  }
}

export const lookout = oncePerApp((services) => new Lookout(services));
