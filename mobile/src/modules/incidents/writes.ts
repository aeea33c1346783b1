import type { User } from '@muster/domain/accounts/user';
import type { Incident } from '@muster/domain/incidents/incident';
import {
  rollCallRecords,
  type RollCall,
  type RollCallAnswer,
} from '@muster/domain/incidents/rollCall';
import { timelineRecords, type TimelineEntry } from '@muster/domain/incidents/timeline';
import { t } from '@/configs/translations';
import { effect, type Write } from '@/store/outbox/write';

export function addNote(
  incident: Incident,
  author: User,
  note: { id: string; text: string },
): Write {
  const doneAt = new Date().toISOString();
  const entry: TimelineEntry = {
    id: note.id,
    incidentId: incident.id,
    seq: 0,
    kind: 'note',
    actorName: author.displayName,
    actorDeptId: author.departmentId,
    subject: note.text,
    value: null,
    objectId: null,
    doneAt,
    arrivedAt: doneAt,
  };
  const path = `/incidents/${incident.id}/timeline`;
  return {
    label: t('incidents.timeline.write', { number: incident.number }),
    text: note.text,
    subjectId: note.id,
    request: { via: 'http', method: 'POST', path, body: { ...note, doneAt } },
    effects: [effect.add(timelineRecords, entry)],
  };
}

export function answerRollCall({ id, incidentId }: RollCall, answer: RollCallAnswer): Write {
  const path = `/incidents/${incidentId}/roll-calls/${id}/answer`;
  return {
    label: t('incidents.rollCall.write', { answer: t(`incidents.rollCall.${answer.status}`) }),
    subjectId: id,
    request: { via: 'http', method: 'PUT', path, body: answer },
    effects: [effect.append(rollCallRecords, id, 'answers', answer)],
  };
}
