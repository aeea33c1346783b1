import { HOUR_MS, MINUTE_MS } from '@muster/domain/time';
import { describe, expect, test } from 'vitest';
import { fixAt } from '../../../dev/testing/positions';
import { reportPositions } from '../../src/modules/positions/service';
import { findWarningsOf } from '../../src/modules/warnings/queries';
import { reportWarning as takeReport } from '../../src/modules/warnings/service';
import { addGasLeak, metresAway, setUpWorld } from '../support/world';
import {
  acknowledge,
  alertsOf,
  alertTitlesOf,
  beAt,
  DANGER,
  pushTitlesOf,
  reportWarning,
} from './support';

const world = setUpWorld();

describe('phone and server together', () => {
  test('give one alert when the server notices first', async () => {
    const hazard = await addGasLeak(world);
    await beAt(world.patrol12, 200);

    await reportWarning(world.patrol12, hazard);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
  });

  test('sound once, with no push, when the phone confirms the server’s warning', async () => {
    const hazard = await addGasLeak(world);
    await world.patrol12.patch('/me', { shareLocation: true });

    // In one transaction, so that the confirmation is in time on however slow a machine.
    await world.server.context.db.transaction(async (tx) => {
      await reportPositions(tx, [{ userId: world.patrol12.id, fix: fixAt(metresAway(200)) }]);
      const [warning] = await findWarningsOf(tx, [world.patrol12.id]);
      await takeReport(tx, world.patrol12.id, hazard.id, warning);
    });

    expect(await pushTitlesOf(world, world.patrol12)).toEqual([]);
  });

  test('give one alert, and no push, when the phone notices first', async () => {
    const hazard = await addGasLeak(world);
    await world.patrol12.patch('/me', { shareLocation: true });
    await reportWarning(world.patrol12, hazard);

    await beAt(world.patrol12, 200);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER]);
    expect(await pushTitlesOf(world, world.patrol12)).toEqual([]);
  });

  test('give one alert when both notice at once', async () => {
    const hazard = await addGasLeak(world);
    const crews = [world.patrol12, world.patrol7, world.engine4, world.ladder2];
    for (const crew of crews) await crew.patch('/me', { shareLocation: true });

    await Promise.all(crews.flatMap((crew) => [beAt(crew, 200), reportWarning(crew, hazard)]));

    for (const crew of crews) expect(await alertTitlesOf(crew)).toEqual([DANGER]);
  });

  test('stay quiet past 30 minutes for someone who acknowledged and stayed', async () => {
    const hazard = await addGasLeak(world);
    await beAt(world.patrol12, 290);
    await acknowledge(world.patrol12, hazard);
    await world.passTime(HOUR_MS);

    await beAt(world.patrol12, 310);

    expect(await alertsOf(world.patrol12)).toMatchObject([{ readBy: [world.patrol12.id] }]);
  });
});

describe('a phone’s report', () => {
  test('is refused while sharing is off', async () => {
    const hazard = await addGasLeak(world);

    await expect(reportWarning(world.patrol12, hazard)).rejects.toMatchObject({ status: 403 });
  });

  test('of a hidden hazard finds nothing', async () => {
    const hazard = await addGasLeak(world, { visibility: 'department' });
    await beAt(world.patrol12, 200);

    await expect(reportWarning(world.patrol12, hazard)).rejects.toMatchObject({ status: 404 });
  });

  test('dated next year does not silence later warnings', async () => {
    const hazard = await addGasLeak(world);
    await world.patrol12.patch('/me', { shareLocation: true });
    await reportWarning(world.patrol12, hazard, { firedAt: '2100-01-01T00:00:00Z' });
    await world.passTime(31 * MINUTE_MS);

    await beAt(world.patrol12, 200);

    expect(await alertTitlesOf(world.patrol12)).toEqual([DANGER, DANGER]);
  });
});
