import type { LatLng } from '@muster/domain/geometry/schema';
import { objectRecords } from '@muster/domain/objects/mapObject';
import { publicViewOf } from '@muster/domain/objects/visibility';
import type { ObjectType } from '@muster/domain/objectTypes/objectType';
import { buildReport, myReportRecords, objectOfReport } from '@muster/domain/reports/report';
import { useState } from 'react';
import { t } from '@/configs/translations';
import { useLeave } from '@/hooks/useLeave';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServices } from '@/hooks/useServices';
import { addAttachment } from '@/modules/attachments/writes';
import { effect, type Write } from '@/store/outbox/write';
import type { ReportDrafting } from './useReportDraft';

interface Sending {
  isSaving: boolean;
  send: (type: ObjectType, place: LatLng) => Promise<void>;
}

export function useSendReport({ draft, finish }: ReportDrafting): Sending {
  const { randomId } = useServices().device;
  const me = useMe();
  const save = useSave();
  const leave = useLeave();
  const [isSaving, setSaving] = useState(false);

  async function send(type: ObjectType, place: LatLng): Promise<void> {
    setSaving(true);
    const body = { id: randomId(), typeId: type.id, notes: draft.notes.trim(), ...place };
    const report = buildReport(body, type, new Date());
    const object = publicViewOf(objectOfReport(report, type, me.id));
    const write: Write = {
      label: t('reports.write', { title: report.title }),
      text: body.notes,
      subjectId: body.id,
      request: { via: 'http', method: 'POST', path: '/reports', body },
      effects: [effect.add(myReportRecords, report), effect.add(objectRecords, object)],
    };
    const uploads = draft.photos.map((file) =>
      addAttachment(object, { id: randomId(), kind: 'photos', file }),
    );
    if (!(await save(write, ...uploads))) return setSaving(false);

    finish();
    leave(`/reports/${body.id}`);
  }

  return { isSaving, send };
}
