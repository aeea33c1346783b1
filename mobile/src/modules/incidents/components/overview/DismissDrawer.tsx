import {
  dismissReasonSchema,
  type DismissReason,
  type Incident,
} from '@muster/domain/incidents/incident';
import { useState, type ReactElement } from 'react';
import { Drawer } from '@/components/layouts/Drawer';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useIncidentActions } from '../../hooks/useIncidentActions';

interface Props {
  incident: Incident;
  onClose: () => void;
}

export function DismissDrawer({ incident: { id, title }, onClose }: Props): ReactElement {
  const actions = useIncidentActions(id);
  const [dismissReason, setReason] = useState<DismissReason>('false_alarm');
  const dismiss = (): Promise<boolean> => actions.change({ state: 'closed', dismissReason });
  return (
    <Drawer
      title={t('incidents.dismissTitle', { title })}
      onClose={onClose}
      footer={
        <Button
          grow
          variant="danger"
          label={t('incidents.dismiss')}
          busy={actions.isBusy}
          onPress={dismiss}
        />
      }
    >
      <Text color="muted">{t('incidents.closeMessage')}</Text>
      {dismissReasonSchema.options.map((reason) => (
        <ChoiceCard
          key={reason}
          title={t(`incidents.reasons.${reason}`)}
          checked={reason === dismissReason}
          onPress={() => setReason(reason)}
        />
      ))}
    </Drawer>
  );
}
