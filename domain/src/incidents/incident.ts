import { z } from 'zod';
import { latLngSchema } from '../geometry/schema';
import { idSchema, instantSchema, titleSchema } from '../input/fields';
import { listQuerySchema } from '../input/list';
import { limits } from '../limits';
import type { RecordKind } from '../sync/feed';

export const SEVERITIES = [1, 2, 3, 4] as const;
/** 1 is the highest. */
export const severitySchema = z.literal(SEVERITIES, 'Choose a severity from 1 to 4.');
export type Severity = z.infer<typeof severitySchema>;

export const incidentStateSchema = z.enum(['open', 'active', 'resolved', 'closed']);
export type IncidentState = z.infer<typeof incidentStateSchema>;

export const dismissReasonSchema = z.enum(['false_alarm', 'duplicate']);
export type DismissReason = z.infer<typeof dismissReasonSchema>;

/** Carries its name, since phones do not hold another jurisdiction's members. */
export const participantSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  departmentId: idSchema,
});
export type Participant = z.infer<typeof participantSchema>;

const basicsSchema = latLngSchema.extend({ title: titleSchema, severity: severitySchema });

/** What all of the organization's staff see. */
const outlineSchema = basicsSchema.extend({
  id: idSchema,
  orgId: idSchema,
  /** Said over the radio: "27-0142". */
  number: z.string(),
  state: incidentStateSchema,
  createdAt: instantSchema,
});

/** What only the participating departments see. */
const insideSchema = z.object({
  leadDeptId: idSchema,
  /** The lead department is one of them. */
  departmentIds: z.array(idSchema),
  participantIds: z.array(idSchema),
  participants: z.array(participantSchema),
  /** Those whom a dispatcher took off. They return only when someone else adds them. */
  removedIds: z.array(idSchema),
  commanderId: idSchema.nullable(),
  objectIds: z.array(idSchema),
  dismissReason: dismissReasonSchema.nullable(),
  createdBy: idSchema,
  resolvedAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  /** Closed so long ago that phones no longer keep it. */
  archived: z.boolean(),
});

export const incidentSchema = outlineSchema.extend(insideSchema.partial().shape);
export type Incident = z.infer<typeof incidentSchema>;
export type WholeIncident = z.infer<typeof outlineSchema> & z.infer<typeof insideSchema>;

const objectIdsSchema = z.array(idSchema).max(limits.incidentObjects);

export const newIncidentSchema = basicsSchema.extend({
  id: idSchema.optional(),
  objectIds: objectIdsSchema.optional(),
  departmentIds: z.array(idSchema).max(limits.sharedDepartments).optional(),
});
export type NewIncident = z.infer<typeof newIncidentSchema>;

export const incidentChangeSchema = basicsSchema
  .extend({
    /** Replaces the links that the caller can see, and leaves the others. */
    objectIds: objectIdsSchema,
    commanderId: idSchema,
    state: incidentStateSchema,
    /** Needed to close an incident that is still open. */
    dismissReason: dismissReasonSchema,
  })
  .partial();
export type IncidentChange = z.infer<typeof incidentChangeSchema>;

export const incidentQuerySchema = listQuerySchema.extend({
  state: incidentStateSchema.optional(),
});
export type IncidentQuery = z.infer<typeof incidentQuerySchema>;

export const incidentRecords: RecordKind<Incident> = { name: 'incident' };
