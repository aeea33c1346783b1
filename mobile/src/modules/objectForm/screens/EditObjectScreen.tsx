import { isWhole } from '@muster/domain/objects/visibility';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { Screen } from '@/components/layouts/Screen';
import { t } from '@/configs/translations';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { MissingObject } from '@/modules/objects/components/MissingObject';
import { useMayEdit } from '@/modules/objects/hooks/useMayEdit';
import { useObject } from '@/modules/objects/hooks/useObject';
import { findRefusedObject } from '@/modules/objects/unsent';
import { ObjectForm } from '../components/ObjectForm';
import { draftOf, type Draft } from '../draft';

export function EditObjectScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { object, isLoading } = useObject(id);
  const refused = findRefusedObject(useOutboxEntries(), id);
  const mayEdit = useMayEdit(object);
  const editable = object && isWhole(object) && mayEdit ? object : refused;
  // Once open, the form stays, whatever others do to the object meanwhile.
  const [fresh, setFresh] = useState<Draft | null>(null);
  if (!fresh && editable) setFresh(draftOf(editable));

  if (fresh) return <ObjectForm fresh={fresh} />;
  if (object) return <NotFoundScreen />;
  return (
    <Screen kind="form" title={t('common.edit')}>
      <MissingObject isLoading={isLoading} />
    </Screen>
  );
}
