import { objectRecords } from '@muster/domain/objects/mapObject';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useRecord } from '@/hooks/useRecords';
import { useStored } from '@/hooks/useStored';
import { useHazards } from '../hooks/useHazards';
import { useSelect, useSelectedId } from '../hooks/useSelection';
import { isHiddenBy } from '../layerRule';
import { layersStore } from '../stores';
import { CrowdLayer } from './CrowdLayer';
import { DrawnObjects } from './DrawnObjects';

/** All objects. Hazards and the selection stand apart from the crowd, and so are never clustered. */
export function ObjectsLayer(): ReactElement {
  const hazards = useHazards();
  const hidden = useStored(layersStore, (choices) => choices.hidden);
  const selectedId = useSelectedId('object');
  const selected = useRecord(objectRecords, selectedId);
  const select = useSelect();

  const open = useCallback((id: string) => select({ kind: 'object', id }), [select]);
  const selection = useMemo(() => (selected ? [selected] : []), [selected]);
  const shownHazards = useMemo(
    () => hazards.filter((hazard) => hazard.id !== selectedId && !isHiddenBy(hidden, hazard)),
    [hazards, hidden, selectedId],
  );

  return (
    <>
      <CrowdLayer onPress={open} />
      <DrawnObjects id="hazards" objects={shownHazards} onPress={open} />
      <DrawnObjects
        id="selected"
        level="selection"
        objects={selection}
        selectedId={selectedId}
        onPress={open}
      />
    </>
  );
}
