import {
  readMarkRecords,
  type ReadMark,
  type ReadMarkChange,
} from '@muster/domain/conversations/readMark';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { effect } from '@/store/outbox/write';

/** A channel or a post. */
export interface Subject {
  id: string;
  path: string;
}

/** By subject. Unsent marks come last among the records, so they win. */
export function useReadMarks(): Map<string, ReadMark> {
  const marks = useRecords(readMarkRecords);
  return useMemo(() => new Map(marks.map((mark) => [mark.subjectId, mark])), [marks]);
}

export function useChangeMark(subject: Subject): (label: string, change: ReadMarkChange) => void {
  const { outbox, device } = useServices();
  const { readSeq = 0, muted = false } = useReadMarks().get(subject.id) ?? {};

  return (label, change) => {
    const mark = { id: device.randomId(), subjectId: subject.id, readSeq, muted, ...change };
    outbox
      .add({
        label,
        subjectId: mark.id,
        needs: [subject.id],
        request: { via: 'http', method: 'PATCH', path: `${subject.path}/mark`, body: change },
        effects: [effect.add(readMarkRecords, mark)],
      })
      .catch(device.reportError);
  };
}
