import type { ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { AdminPage } from '@/modules/admin/components/AdminPage';
import type { Applet } from '../applet';
import { allApplets, useApplets } from '../hooks/useApplets';

const PLACEMENTS = ['toolbar', 'sheet'] as const;

function AppletSwitch({ applet }: { applet: Applet }): ReactElement {
  const { key, icon, name, summary, placement } = applet;
  const isSavedOn = useApplets().includes(applet);
  const change = useOnlineAction((api, enabled: boolean) =>
    api.put(`/applets/${key}`, { enabled, placement }),
  );
  const isOn = change.isPending ? change.variables : isSavedOn;
  return (
    <SwitchRow
      icon={icon}
      iconColor={isOn ? 'action' : 'muted'}
      title={name()}
      detail={summary()}
      value={isOn}
      disabled={change.isPending}
      onChange={(enabled) => change.mutate(enabled)}
    />
  );
}

export function AppletsScreen(): ReactElement {
  return (
    <AdminPage title={t('applets.title')}>
      <Text color="muted">{t('applets.help')}</Text>
      {PLACEMENTS.map((placement) => (
        <Group key={placement}>
          <SectionTitle title={t(`applets.placement.${placement}`)} />
          {allApplets
            .filter((applet) => applet.placement === placement)
            .map((applet) => (
              <AppletSwitch key={applet.key} applet={applet} />
            ))}
        </Group>
      ))}
    </AdminPage>
  );
}
