import type { WholeObject } from '@muster/domain/objects/mapObject';
import { sharingProblem, type SharingChoice } from '@muster/domain/objects/visibility';
import { useState, type ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useChangeObject } from '@/modules/objects/hooks/useChangeObject';
import { PublicPreview } from './PublicPreview';
import { SharingOutcome } from './SharingOutcome';
import { VisibilityPicker } from './VisibilityPicker';

interface Props {
  object: WholeObject;
  onClose: () => void;
}

export function ShareDrawer({ object, onClose }: Props): ReactElement {
  const changeObject = useChangeObject();
  const [openedVersion] = useState(object.updatedAt);
  const [choice, setChoice] = useState<SharingChoice>(object);
  const [isPreviewing, setPreviewing] = useState(false);
  const [error, setError] = useState<string>();
  const sharing = { visibility: choice.visibility, sharedWith: choice.sharedWith };
  const problem = sharingProblem(choice);
  const goesPublic = choice.visibility === 'public' && object.visibility !== 'public';

  async function save(): Promise<void> {
    // The outcome was worded against the latest sharing, so that is what the choice must replace.
    const seen = { ...object, updatedAt: openedVersion };
    if (!(await changeObject(seen, { ...seen, ...sharing }))) return;
    showToast(t('sharing.saved'));
    onClose();
  }

  function submit(): void {
    if (problem) setError(problem);
    else if (goesPublic) setPreviewing(true);
    else void save();
  }

  return (
    <>
      <Drawer
        title={t('sharing.shareTitle', { title: object.title })}
        onClose={onClose}
        footer={
          <Button grow label={t(goesPublic ? 'sharing.preview' : 'common.save')} onPress={submit} />
        }
      >
        <VisibilityPicker unfolded value={choice} onChange={setChoice} error={problem && error} />
        {!problem && <SharingOutcome before={object} after={choice} />}
      </Drawer>
      {isPreviewing && (
        <PublicPreview
          object={{ ...object, ...sharing }}
          onConfirm={save}
          onClose={() => setPreviewing(false)}
        />
      )}
    </>
  );
}
