import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { mayChangeObject } from '@muster/domain/objects/visibility';
import { CLEARED, isLiveHazard } from '@muster/domain/warnings/hazard';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ShieldCheckIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useOutbox';
import { useServerNow } from '@/hooks/useServerNow';
import { effect, type Write } from '@/store/outbox/write';

function clearHazard({ id, title }: MapObject): Write {
  return {
    label: t('warnings.clear.write', { title }),
    subjectId: id,
    request: { via: 'http', method: 'PATCH', path: `/objects/${id}`, body: CLEARED },
    effects: [effect.change(objectRecords, id, CLEARED)],
  };
}

/** Shows only for a live hazard that the user may change. */
export function ClearHazardButton({ object }: { object: MapObject }): ReactElement | null {
  const me = useMe();
  const now = useServerNow();
  const confirm = useConfirm();
  const save = useSave();
  if (!isLiveHazard(object, now) || !mayChangeObject(me, object)) return null;

  async function clear(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('warnings.clear.question', { title: object.title }),
      message: t('warnings.clear.message'),
      action: t('warnings.clear.confirm'),
      harmless: true,
    });
    if (isConfirmed) await save(clearHazard(object));
  }

  return (
    <Button
      variant="outline"
      icon={ShieldCheckIcon}
      label={t('warnings.clear.action')}
      onPress={() => void clear()}
    />
  );
}
