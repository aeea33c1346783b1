import { z } from 'zod';
import { idSchema } from '../input/fields';
import type { RecordKind } from '../sync/feed';

/** A department's switch for one applet. Only the app knows which applets exist. */
export const appletSettingSchema = z.object({
  id: idSchema,
  departmentId: idSchema,
  key: z.string().regex(/^[a-z][a-z0-9-]{0,39}$/, 'Use lower-case letters, digits and hyphens.'),
  enabled: z.boolean(),
  placement: z.enum(['toolbar', 'sheet']),
});
export type AppletSetting = z.infer<typeof appletSettingSchema>;

export const appletSwitchSchema = appletSettingSchema.pick({ enabled: true, placement: true });
export type AppletSwitch = z.infer<typeof appletSwitchSchema>;

export const appletRecords: RecordKind<AppletSetting> = { name: 'applet' };
