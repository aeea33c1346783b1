import { zodResolver } from '@hookform/resolvers/zod';
import {
  expiryProblem,
  newPublicAlertSchema,
  type NewPublicAlert,
} from '@muster/domain/alerts/publicAlert';
import { addHours } from 'date-fns/addHours';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useOrganization } from '@/hooks/useOrganization';

const USUAL_HOURS = 6;

const wordsSchema = newPublicAlertSchema
  .omit({ id: true, area: true })
  .superRefine(({ expiresAt }, context) => {
    const message = expiryProblem(expiresAt, Date.now());
    if (message) context.addIssue({ code: 'custom', path: ['expiresAt'], message });
  });
export type AlertWords = z.infer<typeof wordsSchema>;

interface AlertForm {
  form: UseFormReturn<AlertWords>;
  isSending: boolean;
  confirmAndSend: (alert: NewPublicAlert) => Promise<void>;
}

/** An alert never queues: one that went out hours later, unwatched, could be wrong by then. */
export function useAlertForm(hasArea: boolean): AlertForm {
  const confirm = useConfirm();
  const city = useOrganization()?.name;
  const [expiresAt] = useState(() => addHours(new Date(), USUAL_HOURS).toISOString());
  const form = useForm({
    resolver: zodResolver(wordsSchema),
    defaultValues: { title: '', message: '', expiresAt },
  });
  const { leave } = useLeaveGuard(form.formState.isDirty || hasArea);
  const sending = useOnlineAction((api, alert: NewPublicAlert) =>
    api.post('/public-alerts', alert),
  );

  async function confirmAndSend(alert: NewPublicAlert): Promise<void> {
    const isConfirmed = await confirm({
      title: t('publicAlerts.form.confirmTitle', { title: alert.title }),
      message: t('publicAlerts.form.confirmMessage', { city }),
      action: t('publicAlerts.form.confirm'),
      harmless: true,
    });
    if (!isConfirmed) return;
    sending.mutate(alert, {
      onSuccess() {
        showToast(t('publicAlerts.form.sent'));
        leave(`/public-alerts/${alert.id}`);
      },
    });
  }

  return { form, isSending: sending.isPending, confirmAndSend };
}
