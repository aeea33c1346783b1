import type { User } from '@muster/domain/accounts/user';
import {
  appletRecords,
  type AppletSetting,
  type AppletSwitch,
} from '@muster/domain/applets/applet';
import { limits } from '@muster/domain/limits';
import { audience } from '@muster/domain/sync/audience';
import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction';
import { conflict } from '../../refusals';
import { requireAdmin } from '../auth/permissions';
import { publishTo } from '../feed/publish';

export async function switchApplet(
  tx: Transaction,
  user: User,
  key: string,
  { enabled, placement }: AppletSwitch,
): Promise<AppletSetting> {
  const { departmentId } = requireAdmin(user);
  const others = await tx.one<{ count: number }>(
    sql`select count(*) from applets where department_id = ${departmentId} and key <> ${key}`,
  );
  if (others.count >= limits.appletsPerDepartment) {
    throw conflict('too_many_applets', 'A department has at most 100 applets.');
  }

  const setting = await tx.one<AppletSetting>(sql`
    insert into applets (department_id, key, enabled, placement)
    values (${departmentId}, ${key}, ${enabled}, ${placement})
    on conflict (department_id, key) do update set enabled = ${enabled}, placement = ${placement}
    returning *`);
  await publishTo(tx, appletRecords, setting, [audience.department(departmentId)]);
  return setting;
}
