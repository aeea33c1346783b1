import type { Context } from '@muster/server/context';
import type { Transaction } from '@muster/server/database/transaction';
import { findUserByEmail } from '@muster/server/modules/accounts/queries';
import { demoAccounts } from './accounts';
import { seedApplets } from './applets';
import { seedLandmarks } from './landmarks';
import { seedAdministration } from './administration';
import { seedBoards } from './boards';
import { seedChat } from './chat';
import { seedFeeds } from './feeds';
import { seedFieldWork } from './fieldWork';
import { seedIncidents } from './incidents';
import { seedPositions } from './positions';
import { seedPublicAlerts } from './publicAlerts';
import { seedReports } from './reports';
import { seedWarnings } from './warnings';
import { seedStreetFurniture } from './streetFurniture';
import { seedEmptyTown, type Town } from './town';

export async function fillDemoTown(tx: Transaction, town: Town, context: Context): Promise<void> {
  await seedStreetFurniture(tx, town);
  const scene = { ...town, context, landmarks: await seedLandmarks(tx, town) };
  await seedAdministration(tx, scene);
  await seedFieldWork(tx, scene);
  await seedFeeds(tx, scene);
  await seedPositions(tx, scene);
  await seedWarnings(tx, scene);
  await seedIncidents(tx, scene);
  await seedChat(tx, scene);
  await seedBoards(tx, scene);
  await seedReports(tx, scene);
  await seedApplets(tx, scene);
  await seedPublicAlerts(tx, scene);
}

/** Fills a new database through the server's own services, and leaves a seeded one alone. */
export async function seedDemoTown(context: Context): Promise<void> {
  if (await findUserByEmail(context.db, demoAccounts.fireAdmin.email)) return;
  await context.db.transaction(async (tx) => fillDemoTown(tx, await seedEmptyTown(tx), context));
}
