import { toLatLng } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { MapObject } from '@muster/domain/objects/mapObject';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { useState, type ReactElement } from 'react';
import { ConnectionBanner } from '@/components/layouts/ConnectionBanner';
import { StepScreen, type NextButton } from '@/components/layouts/StepScreen';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { markerLookOf } from '@/modules/map/drawing/marker';
import { PlaceStep } from '@/modules/objectForm/components/PlaceStep';
import { usePhotoPicker } from '@/modules/objectForm/hooks/usePhotoPicker';
import { useIsCramped } from '@/styles/theme';
import { findSimilar } from '../findSimilar';
import { REPORT_STEPS, useReportDraft } from '../hooks/useReportDraft';
import { useSendReport } from '../hooks/useSendReport';
import { EmergencyCall } from './EmergencyCall';
import { ReportDetails } from './ReportDetails';
import { ReportTypes } from './ReportTypes';
import { SimilarDrawer } from './SimilarDrawer';

export function ReportForm({ startAt }: { startAt: LatLng | undefined }): ReactElement {
  const { records } = useServices();
  const isOffline = useIsOffline();
  const isCramped = useIsCramped();
  const drafting = useReportDraft(startAt);
  const { draft, update } = drafting;
  const { isSaving, send } = useSendReport(drafting);
  const photoPicker = usePhotoPicker();
  const [similar, setSimilar] = useState<MapObject[]>([]);
  const type = useRecord(objectTypeRecords, draft.typeId);
  const [place] = draft.sketch?.corners.map(toLatLng) ?? [];
  const step = type ? draft.step : 'type';

  function goToDetails(): void {
    setSimilar([]);
    update({ step: 'details' });
  }

  function proceed(): void {
    if (!type || !place) return;
    if (step === 'details') return void send(type, place);
    const found = findSimilar(records, type.id, place);
    if (found.length > 0) setSimilar(found);
    else goToDetails();
  }

  // In large text, the map and the keyboard of the later steps need the room.
  const hasRoomForCall = !isCramped || step === 'type';
  const sendLabel = t(isOffline ? 'reports.form.sendLater' : 'reports.form.send');
  const next: NextButton = {
    label: step === 'details' ? sendLabel : t('common.next'),
    disabled: !place,
    busy: isSaving || photoPicker.isPicking,
    onPress: proceed,
  };

  return (
    <StepScreen
      title={t('reports.new')}
      labels={REPORT_STEPS.map((each) => t(`objects.form.step.${each}`))}
      step={REPORT_STEPS.indexOf(step)}
      onReturn={(index) => update({ step: REPORT_STEPS[index] })}
      next={step === 'type' ? undefined : next}
      body={step === 'place' ? 'fixed' : 'padded'}
      banner={
        <>
          {hasRoomForCall && <EmergencyCall shape="strip" />}
          <ConnectionBanner offlineMessage={t('reports.form.offline')} />
        </>
      }
    >
      {step === 'type' && <ReportTypes {...drafting} />}
      {step === 'place' && type && (
        <PlaceStep
          kinds={['point']}
          value={draft.sketch}
          onChange={(sketch) => update({ sketch })}
          marker={markerLookOf(type)}
        />
      )}
      {step === 'details' && <ReportDetails drafting={drafting} photoPicker={photoPicker} />}
      {similar.length > 0 && (
        <SimilarDrawer objects={similar} onContinue={goToDetails} onClose={() => setSimilar([])} />
      )}
    </StepScreen>
  );
}
