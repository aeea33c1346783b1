import type { PushStatus } from '@muster/domain/alerts/push';
import { onLanguageChange, t } from '@/configs/translations';
import type { Core } from '@/services/core';
import { onForeground } from '@/services/foreground';
import { onConnectionChange, stopAll } from '@/services/subscriptions';
import { connectionStore } from '@/store/connection';
import type { StoreDefinition } from '@/store/stores';

export type PushState = 'unknown' | 'on' | 'noGateway' | 'unavailable';

export const pushStore: StoreDefinition<{ push: PushState }> = {
  name: 'push',
  keep: 'user',
  initial: { push: 'unknown' },
};

async function register({ device, api }: Core): Promise<PushState> {
  const pushDevice = await device.notifications.getPushDevice();
  if (!pushDevice) return 'unavailable';
  const { data } = await api.post<PushStatus>('/devices', pushDevice);
  return data.hasGateway ? 'on' : 'noGateway';
}

/** Registers on each connection and each return to the front, as sessions and tokens both change. */
export function keepRegisteredForPush(core: Core): () => void {
  const { device, stores } = core;
  const connection = stores.get(connectionStore);

  function nameChannels(): Promise<void> {
    const names = { urgent: t('alerts.channels.urgent'), ordinary: t('alerts.channels.ordinary') };
    return device.notifications.createChannels(names).catch(device.reportError);
  }

  const channels = nameChannels();

  async function registerIfOnline(): Promise<void> {
    await channels;
    if (connection.getState().status !== 'online') return;
    const push = await register(core).catch((): PushState => 'unknown');
    stores.get(pushStore).setState({ push });
  }

  void registerIfOnline();
  return stopAll(
    onLanguageChange(nameChannels),
    onForeground(registerIfOnline),
    onConnectionChange(core, registerIfOnline),
  );
}
