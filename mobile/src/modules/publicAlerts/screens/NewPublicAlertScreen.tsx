import { canDispatch } from '@muster/domain/accounts/roles';
import type { NewPublicAlert } from '@muster/domain/alerts/publicAlert';
import { geometryOf, type Sketch } from '@muster/domain/geometry/sketch';
import { useState, type ReactElement } from 'react';
import { ConnectionBanner } from '@/components/layouts/ConnectionBanner';
import { NotFoundScreen } from '@/components/layouts/NotFoundScreen';
import { StepScreen, type NextButton } from '@/components/layouts/StepScreen';
import { Banner } from '@/components/ui/Banner';
import { EyeIcon } from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { PlaceStep } from '@/modules/objectForm/components/PlaceStep';
import { sketchProblem } from '@/modules/objectForm/problems';
import { AlertBody } from '../components/AlertBody';
import { AlertFields } from '../components/AlertFields';
import { useAlertForm, type AlertWords } from '../hooks/useAlertForm';

const STEPS = ['area', 'message', 'preview'] as const;
type Step = (typeof STEPS)[number];

function AlertSteps(): ReactElement {
  const { departmentId } = useMe();
  const isOffline = useIsOffline();
  const [id] = useState(useServices().device.randomId);
  const [step, setStep] = useState<Step>('area');
  const [sketch, setSketch] = useState<Sketch>({ kind: 'polygon', corners: [] });
  const [showsProblem, setShowsProblem] = useState(false);
  const [previewed, setPreviewed] = useState<Required<NewPublicAlert> | null>(null);
  const { form, isSending, confirmAndSend } = useAlertForm(sketch.corners.length > 0);

  function leaveArea(): void {
    setShowsProblem(true);
    if (!sketchProblem(sketch)) setStep('message');
  }

  function preview(words: AlertWords): void {
    const area = geometryOf(sketch);
    setPreviewed(area && { ...words, id, area });
    setStep('preview');
  }

  const buttons: Record<Step, NextButton> = {
    area: { label: t('common.next'), onPress: leaveArea },
    message: { label: t('common.next'), onPress: form.handleSubmit(preview) },
    preview: {
      label: t('publicAlerts.form.send'),
      busy: isSending,
      disabled: isOffline,
      onPress: () => previewed && confirmAndSend(previewed),
    },
  };

  return (
    <StepScreen
      title={t('publicAlerts.new')}
      labels={STEPS.map((each) => t(`publicAlerts.form.${each}`))}
      step={STEPS.indexOf(step)}
      onReturn={(index) => setStep(STEPS[index] ?? 'area')}
      next={buttons[step]}
      body={step === 'area' ? 'fixed' : 'padded'}
      banner={<ConnectionBanner offlineMessage={t('publicAlerts.form.offline')} />}
    >
      {step === 'area' && (
        <PlaceStep
          kinds={['polygon']}
          value={sketch}
          onChange={setSketch}
          error={showsProblem ? sketchProblem(sketch) : undefined}
        />
      )}
      {step === 'message' && <AlertFields control={form.control} />}
      {step === 'preview' && previewed && (
        <>
          <Banner
            shape="card"
            tone="pending"
            icon={EyeIcon}
            message={t('publicAlerts.form.previewNote')}
          />
          <AlertBody alert={previewed} departmentId={departmentId} />
        </>
      )}
    </StepScreen>
  );
}

export function NewPublicAlertScreen(): ReactElement {
  return canDispatch(useMe()) ? <AlertSteps /> : <NotFoundScreen />;
}
