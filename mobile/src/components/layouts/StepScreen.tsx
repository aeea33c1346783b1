import type { ReactElement, ReactNode } from 'react';
import { t } from '@/configs/translations';
import { useScreenBackButton } from '@/hooks/useBackButton';
import { Button } from '../ui/Button';
import type { Action } from '../ui/option';
import { Screen } from './Screen';
import { Steps } from './Steps';

export type NextButton = Action & { busy?: boolean; disabled?: boolean };

export interface StepScreenProps {
  title: string;
  labels: string[];
  step: number;
  onReturn: (step: number) => void;
  /** Without it the step has no buttons, and leads on by itself. */
  next?: NextButton;
  body?: 'padded' | 'fixed';
  banner?: ReactNode;
  children: ReactNode;
}

/** One of a form's numbered steps. */
export function StepScreen({
  labels,
  step,
  onReturn,
  next,
  ...page
}: StepScreenProps): ReactElement {
  const stepBack = (): void => onReturn(step - 1);
  useScreenBackButton(stepBack, step > 0);

  return (
    <Screen
      // Each step starts scrolled to its top.
      key={step}
      {...page}
      kind="form"
      top={<Steps labels={labels} current={step} onReturn={onReturn} />}
      footer={
        next && (
          <>
            {step > 0 && (
              <Button grow variant="outline" label={t('common.back')} onPress={stepBack} />
            )}
            <Button grow {...next} />
          </>
        )
      }
    />
  );
}
