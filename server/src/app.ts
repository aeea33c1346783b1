import type { App, Context, Dependencies } from './context';
import { createHttpServer } from './http/httpServer';
import { createContext } from './lifecycle';
import { registerAccounts } from './modules/accounts/routes';
import { registerAgreements } from './modules/agreements/routes';
import { registerAlerts } from './modules/alerts/routes';
import { registerAttachments } from './modules/attachments/routes';
import { registerAudit } from './modules/audit/routes';
import { requireSessions } from './modules/auth/hooks';
import { registerAuth } from './modules/auth/routes';
import { registerBoards } from './modules/boards/routes';
import { registerChat } from './modules/chat/routes';
import { registerConnectors } from './modules/connectors/routes';
import { registerEmergencies } from './modules/emergencies/routes';
import { registerFeed } from './modules/feed/routes';
import { registerFieldNotes } from './modules/fieldNotes/routes';
import { registerHealth } from './modules/health/routes';
import { registerIcons } from './modules/icons/routes';
import { registerImports } from './modules/imports/routes';
import { registerIncidents } from './modules/incidents/routes';
import { registerJoinCodes } from './modules/joinCodes/routes';
import { registerMembers } from './modules/members/routes';
import { registerObjectHistory } from './modules/objectHistory/routes';
import { registerObjects } from './modules/objects/routes';
import { registerObjectTypes } from './modules/objectTypes/routes';
import { registerOrganizations } from './modules/organizations/routes';
import { registerPositions } from './modules/positions/routes';
import { registerPush } from './modules/push/routes';
import { registerRollCalls } from './modules/rollCalls/routes';
import { registerRouting } from './modules/routing/routes';
import { registerSensors } from './modules/sensors/routes';
import { registerTasks } from './modules/tasks/routes';
import { registerWarnings } from './modules/warnings/routes';

export async function buildApp(
  dependencies: Dependencies,
): Promise<{ app: App; context: Context }> {
  const app = await createHttpServer(dependencies);
  const context = createContext(app, dependencies);
  requireSessions(app, context);

  registerHealth(app, context);
  registerAuth(app, context);
  registerAccounts(app, context);
  registerJoinCodes(app, context);
  registerOrganizations(app, context);
  registerFeed(app, context);
  registerObjectTypes(app, context);
  registerObjects(app, context);
  registerObjectHistory(app, context);
  registerFieldNotes(app, context);
  registerAttachments(app, context);
  registerAgreements(app, context);
  registerMembers(app, context);
  registerIcons(app, context);
  registerAudit(app, context);
  registerPush(app, context);
  registerAlerts(app, context);
  registerPositions(app, context);
  registerWarnings(app, context);
  registerEmergencies(app, context);
  registerIncidents(app, context);
  registerTasks(app, context);
  registerRollCalls(app, context);
  registerChat(app, context);
  registerBoards(app, context);
  registerImports(app, context);
  registerConnectors(app, context);
  registerSensors(app, context);
  registerRouting(app, context);

  return { app, context };
}
