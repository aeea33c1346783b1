import { toLatLng } from '@muster/domain/geometry/distance';
import { objectTypeRecords } from '@muster/domain/objectTypes/objectType';
import { useState, type ReactElement } from 'react';
import { StepScreen } from '@/components/layouts/StepScreen';
import { t } from '@/configs/translations';
import { useSisterDepartments } from '@/hooks/useDepartments';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { HAZARD_LOOK } from '@/modules/map/drawing/marker';
import { ObjectForm } from '@/modules/objectForm/components/ObjectForm';
import { PlaceStep } from '@/modules/objectForm/components/PlaceStep';
import { withHazard, type Draft } from '@/modules/objectForm/draft';
import { useClearLeftDraft } from '@/modules/objectForm/hooks/useClearLeftDraft';
import { draftOfCordon, NO_ENTRIES, readEntries } from './entries';
import { ZoneFields } from './ZoneFields';
import { ZonePicture } from './ZonePicture';

const STEPS = ['source', 'zone', 'details'] as const;

function ZoneSteps({ onDrawn }: { onDrawn: (hazard: Draft) => void }): ReactElement {
  const { randomId } = useServices().device;
  const units = useUnits();
  const colleagues = useSisterDepartments();
  const [step, setStep] = useState<'source' | 'zone'>('source');
  const [sketch, setSketch] = useState<Draft['sketch']>(null);
  const [entries, setEntries] = useState(NO_ENTRIES);
  const [showsProblems, setShowsProblems] = useState(false);
  const type = useRecord(objectTypeRecords, entries.typeId);
  useLeaveGuard(entries !== NO_ENTRIES);

  const [source] = sketch?.corners.map(toLatLng) ?? [];
  const { cordon = null, problems = {} } = source ? readEntries(entries, source, units) : {};
  const typeProblem = type ? undefined : t('applets.cordon.noType');

  function proceed(): void {
    if (step === 'source') return setStep('zone');
    if (!cordon || !type) return setShowsProblems(true);
    const colleagueIds = colleagues.map(({ id }) => id);
    onDrawn(withHazard(draftOfCordon(randomId(), cordon, type, units), true, colleagueIds));
  }

  return (
    <StepScreen
      title={t('applets.cordon.name')}
      labels={STEPS.map((each) => t(`applets.cordon.steps.${each}`))}
      step={STEPS.indexOf(step)}
      onReturn={() => setStep('source')}
      next={{ label: t('common.next'), disabled: !source, onPress: proceed }}
      body={step === 'source' ? 'fixed' : 'padded'}
    >
      {step === 'zone' && source ? (
        <>
          <ZonePicture source={source} cordon={cordon} />
          <ZoneFields
            entries={entries}
            onChange={(change) => setEntries({ ...entries, ...change })}
            problems={showsProblems ? { ...problems, typeId: typeProblem } : {}}
          />
        </>
      ) : (
        <PlaceStep kinds={['point']} value={sketch} onChange={setSketch} marker={HAZARD_LOOK} />
      )}
    </StepScreen>
  );
}

/** Draws the zone, and hands it to the object form to be named, shared and saved. */
export function CordonScreen(): ReactElement {
  const [hazard, setHazard] = useState<Draft | null>(null);
  const clearLeftDraft = useClearLeftDraft();

  async function handOn(drawn: Draft): Promise<void> {
    if (await clearLeftDraft(drawn)) setHazard(drawn);
  }

  return hazard ? <ObjectForm fresh={hazard} /> : <ZoneSteps onDrawn={handOn} />;
}
