import { zodResolver } from '@hookform/resolvers/zod';
import { toLatLng, toPosition } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { Sketch } from '@muster/domain/geometry/sketch';
import { newIncidentSchema, type NewIncident } from '@muster/domain/incidents/incident';
import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ConnectionBanner } from '@/components/layouts/ConnectionBanner';
import { StepScreen } from '@/components/layouts/StepScreen';
import { BoundTextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { ShapeEditor } from '@/modules/map/components/ShapeEditor';
import { palette } from '@/modules/map/drawing/palette';
import type { Api } from '@/services/api';
import { SeverityField } from './SeverityField';

const detailsSchema = newIncidentSchema.pick({ title: true, severity: true });
type Details = Pick<NewIncident, 'title' | 'severity'>;
export type IncidentValues = Details & LatLng;

const MARKER = { icon: 'incident', color: palette.ink };

interface Props {
  title: string;
  saveLabel: string;
  details: Details;
  /** Without one, the form starts by asking for it. */
  place: LatLng | undefined;
  save: (api: Api, values: IncidentValues) => Promise<unknown>;
  /** Opens once it is saved. Without it, the form goes back. */
  leadsTo?: Href;
  /** Further fields. */
  children?: ReactNode;
}

export function IncidentForm({ title, saveLabel, details, place, ...props }: Props): ReactElement {
  const [firstSketch] = useState<Sketch>({
    kind: 'point',
    corners: place ? [toPosition(place)] : [],
  });
  const [sketch, setSketch] = useState(firstSketch);
  const [isPlacing, setPlacing] = useState(!place);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: details,
  });
  const severity = useController({ control, name: 'severity' }).field;
  const { leave } = useLeaveGuard(formState.isDirty || sketch !== firstSketch);
  const saving = useOnlineAction(props.save);
  const [corner] = sketch.corners;

  function finishPlacing(): void {
    if (corner) setPlacing(false);
    else showToast(t('incidents.form.placeMissing'), { tone: 'info' });
  }

  const submit = handleSubmit((values) => {
    if (!corner) return;
    saving.mutate({ ...values, ...toLatLng(corner) }, { onSuccess: () => leave(props.leadsTo) });
  });

  return (
    <StepScreen
      title={title}
      body={isPlacing ? 'fixed' : 'padded'}
      banner={<ConnectionBanner offlineMessage={t('incidents.form.offline')} />}
      labels={[t('incidents.form.place'), t('incidents.form.details')]}
      step={isPlacing ? 0 : 1}
      onReturn={() => setPlacing(true)}
      next={
        isPlacing
          ? { label: t('common.next'), onPress: finishPlacing }
          : { label: saveLabel, busy: saving.isPending, onPress: submit }
      }
    >
      {isPlacing ? (
        <ShapeEditor kinds={['point']} marker={MARKER} value={sketch} onChange={setSketch} />
      ) : (
        <>
          <BoundTextField
            control={control}
            name="title"
            label={t('incidents.form.title')}
            hint={t('incidents.form.titleHint')}
          />
          <SeverityField value={severity.value} onChange={severity.onChange} />
          {props.children}
        </>
      )}
    </StepScreen>
  );
}
