import type { ReactElement, ReactNode } from 'react';
import { Steps } from '@/components/layouts/Steps';
import { Button } from '@/components/ui/Button';
import type { Action } from '@/components/ui/option';
import { t } from '@/configs/translations';
import { useBackButton } from '@/hooks/useBackButton';
import { AdminPage } from '@/modules/admin/components/AdminPage';

export type NextButton = Action & { busy?: boolean; disabled?: boolean };

interface Props {
  title: string;
  labels: string[];
  step: number;
  onReturn: (step: number) => void;
  next: NextButton;
  body?: 'padded' | 'fixed';
  children: ReactNode;
}

export function StepPage({ labels, step, onReturn, next, ...page }: Props): ReactElement {
  const stepBack = (): void => onReturn(step - 1);
  useBackButton(stepBack, step > 0);

  return (
    <AdminPage
      // Each step starts scrolled to its top.
      key={step}
      {...page}
      kind="form"
      top={<Steps labels={labels} current={step} onReturn={onReturn} />}
      footer={
        <>
          {step > 0 && (
            <Button grow variant="outline" label={t('common.back')} onPress={stepBack} />
          )}
          <Button grow {...next} />
        </>
      }
    />
  );
}
