import { objectTypeRecords, type ObjectType } from '@muster/domain/objectTypes/objectType';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ShapesIcon } from '@/components/ui/icons';
import type { EmptyProps } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import { useSisterDepartments } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { HAZARD_LOOK, markerLookOf } from '@/modules/map/drawing/marker';
import { VisibilityPicker } from '@/modules/sharing/components/VisibilityPicker';
import { myLocationStore } from '@/store/myLocation';
import { pointSketch, withHazard, withTypeDefaults } from '../draft';
import type { Drafting } from '../hooks/useObjectDraft';
import type { PhotoPicker } from '../hooks/usePhotoPicker';
import type { Problems } from '../problems';
import { DetailsStep } from './DetailsStep';
import { HazardFields } from './HazardFields';
import { PhotoStep } from './PhotoStep';
import { PlaceStep } from './PlaceStep';
import { TypeStep } from './TypeStep';

interface Props {
  drafting: Drafting;
  type: ObjectType | undefined;
  problems: Problems;
  photoPicker: PhotoPicker;
}

function noTypes(isAdmin: boolean): EmptyProps {
  const heading = { icon: ShapesIcon, title: t('objects.form.noTypes') };
  if (!isAdmin) return { ...heading, message: t('objects.form.askForTypes') };
  const action = { label: t('objects.form.addTypes'), onPress: () => router.push('/admin/types') };
  return { ...heading, action };
}

/** Connects the step that the draft has reached to that draft. */
export function CurrentStep({ drafting, type, problems, photoPicker }: Props): ReactElement {
  const { draft, update, isResumed } = drafting;
  const { stores } = useServices();
  const me = useMe();
  const ownTypes = useRecords(objectTypeRecords).filter(
    ({ id, departmentId, archived }) =>
      departmentId === me.departmentId && (!archived || id === draft.original?.typeId),
  );
  const colleagueIds = useSisterDepartments().map(({ id }) => id);

  function chooseType(chosen: ObjectType): void {
    if (!draft.original && chosen.id !== type?.id) {
      const sketch = draft.sketch ?? pointSketch(stores.get(myLocationStore).getState().fix);
      update({ ...withTypeDefaults(draft, { former: type, chosen }, colleagueIds), sketch });
    }
    update({ typeId: chosen.id, step: 'place' });
  }

  if (draft.step === 'type' || !type) {
    const empty = noTypes(me.role === 'admin');
    return (
      <TypeStep types={ownTypes} chosenId={draft.typeId} onChoose={chooseType} empty={empty} />
    );
  }

  switch (draft.step) {
    case 'place':
      return (
        <PlaceStep
          value={draft.sketch}
          onChange={(sketch) => update({ sketch })}
          original={draft.original}
          marker={draft.isHazard ? HAZARD_LOOK : markerLookOf(type)}
          zoneRadiusM={draft.isHazard ? draft.hazardRadiusM : undefined}
          error={problems.geometry}
        />
      );
    case 'details':
      return (
        <>
          <DetailsStep fields={type.fields} value={draft} onChange={update} problems={problems} />
          <HazardFields
            value={draft}
            onChange={update}
            onToggle={(isHazard) => update(withHazard(draft, isHazard, colleagueIds))}
            problems={problems}
          />
          <VisibilityPicker
            value={draft}
            onChange={(sharing) => update({ ...sharing, isSharingChosen: true })}
            error={problems.sharedWith}
          />
        </>
      );
    case 'photo':
      return (
        <PhotoStep
          picker={photoPicker}
          photos={draft.newPhotos}
          isResumed={isResumed}
          onAdd={(photo) => update(({ newPhotos }) => ({ newPhotos: [...newPhotos, photo] }))}
          onRemove={(photo) =>
            update({ newPhotos: draft.newPhotos.filter((each) => each !== photo) })
          }
        />
      );
  }
}
