import { objectTypeRecords, type ObjectType } from '@muster/domain/objectTypes/objectType';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { Steps } from '@/components/layouts/Steps';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ClockCounterClockwiseIcon } from '@/components/ui/icons';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useScreenBackButton } from '@/hooks/useBackButton';
import { useRecord } from '@/hooks/useRecords';
import { PublicPreview } from '@/modules/sharing/components/PublicPreview';
import { STEPS, type Draft } from '../draft';
import { useObjectDraft } from '../hooks/useObjectDraft';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { useSaveDraft } from '../hooks/useSaveDraft';
import { detailProblems, placeProblem, type Problems } from '../problems';
import { CurrentStep } from './CurrentStep';

function titleOf({ original }: Draft, type: ObjectType | undefined): string {
  if (!type) return t('objects.form.addObject');
  // "Gas leak" reads as "gas leak" inside a phrase, while "AED" stays as it is.
  const name = type.name.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
  return t(original ? 'objects.form.editType' : 'objects.form.addType', { name });
}

function problemsOfStep(draft: Draft, type: ObjectType | undefined): Problems {
  if (draft.step === 'place') return { geometry: placeProblem(draft) };
  return type && draft.step === 'details' ? detailProblems(draft, type) : {};
}

/** Adds or edits an object in four steps. `fresh` is where it starts, unless a draft was left. */
export function ObjectForm({ fresh }: { fresh: Draft }): ReactElement {
  const drafting = useObjectDraft(fresh);
  const { draft, update, isResumed, startOver } = drafting;
  const type = useRecord(objectTypeRecords, draft.typeId);
  const { isSaving, submit, preview } = useSaveDraft(drafting, type);
  const photoPicker = usePhotoPicker();
  const [showsProblems, setShowsProblems] = useState(false);
  const current = STEPS.indexOf(draft.step);

  function goTo(index: number): void {
    setShowsProblems(false);
    update({ step: STEPS[index] });
  }

  function ifStepIsSound(proceed: () => void): void {
    const isSound = !Object.values(problemsOfStep(draft, type)).some(Boolean);
    setShowsProblems(!isSound);
    if (isSound) proceed();
    // The field at fault may be scrolled out of sight.
    else if (draft.step === 'details') showToast(t('objects.form.checkFields'), { tone: 'info' });
  }

  const back = (): void => goTo(current - 1);
  const next = (): void => ifStepIsSound(() => goTo(current + 1));
  useScreenBackButton(back, current > STEPS.indexOf(fresh.step));

  const backButton = (
    <Button key="back" grow variant="outline" label={t('common.back')} onPress={back} />
  );
  const saveButton = (
    <Button
      key="save"
      grow
      label={t('common.save')}
      busy={isSaving || photoPicker.isPicking}
      onPress={() => ifStepIsSound(submit)}
    />
  );
  const footers = {
    type: null,
    place: [backButton, <Button key="next" grow label={t('common.next')} onPress={next} />],
    details: [
      <Button
        key="photo"
        grow
        variant="outline"
        label={t('attachments.addPhoto')}
        onPress={next}
      />,
      saveButton,
    ],
    photo: [backButton, saveButton],
  };

  return (
    <Screen
      kind="form"
      title={titleOf(draft, type)}
      body={draft.step === 'place' ? 'fixed' : 'padded'}
      footer={footers[draft.step]}
      top={
        <>
          {isResumed && (
            <Banner
              shape="strip"
              tone="info"
              icon={ClockCounterClockwiseIcon}
              message={t('objects.form.resumed')}
              action={{ label: t('objects.form.startOver'), onPress: startOver }}
            />
          )}
          <Steps
            labels={STEPS.map((step) => t(`objects.form.step.${step}`))}
            current={current}
            onReturn={goTo}
          />
        </>
      }
    >
      <CurrentStep
        drafting={drafting}
        photoPicker={photoPicker}
        type={type}
        problems={showsProblems ? problemsOfStep(draft, type) : {}}
      />
      {preview && <PublicPreview {...preview} newPhotos={draft.newPhotos} />}
    </Screen>
  );
}
