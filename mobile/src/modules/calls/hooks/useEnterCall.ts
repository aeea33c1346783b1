import { callRecords, type Call } from '@muster/domain/calls/call';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { dial, useDialled } from '../line';

/** Without an id, the call is yet to be started. */
type Wanted = Pick<Call, 'channelId' | 'channelName' | 'kind'> & { id?: string };

export function useCallIn(channelId: string): Call | undefined {
  return useRecords(callRecords).find((call) => call.channelId === channelId);
}

/** Starts a call, joins it or returns to it, and opens its screen. */
export function useEnterCall(): (call: Wanted) => Promise<void> {
  const services = useServices();
  const confirm = useConfirm();
  const current = useDialled();

  async function mayTakeLine(): Promise<boolean> {
    if (!services.socket.isConnected()) {
      showToast(t('calls.offline'), { tone: 'info' });
      return false;
    }
    if (!current) return true;
    return confirm({
      title: t('calls.switchTitle', { name: current.channelName }),
      message: t('calls.switchMessage'),
      action: t('calls.switch'),
    });
  }

  return async ({ id, channelId, channelName, kind }) => {
    const isInIt = current?.channelId === channelId && current.kind !== 'broadcast';
    if (!isInIt) {
      if (!(await mayTakeLine())) return;
      dial(services, { callId: id, channelId, channelName, kind });
    }
    Keyboard.dismiss();
    router.navigate('/call');
  };
}
