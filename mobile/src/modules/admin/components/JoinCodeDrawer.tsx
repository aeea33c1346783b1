import type { JoinCode } from '@muster/domain/accounts/joinCode';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Share, View } from 'react-native';
import { Drawer } from '@/components/layouts/Drawer';
import { Group } from '@/components/layouts/Group';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import { CopyIcon, ProhibitIcon, ShareNetworkIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useConfirm } from '@/hooks/useConfirm';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { describeFailure } from '@/services/failure';
import { radius, spacing, themed } from '@/styles/theme';
import { describeExpiry, formatCode, invitationWith } from '../joinCodeText';

interface Props {
  joinCode: JoinCode;
  onRevoked: () => void;
  onClose: () => void;
}

export function JoinCodeDrawer({ joinCode, onRevoked, onClose }: Props): ReactElement {
  const styles = useStyles();
  const confirm = useConfirm();
  const department = useDepartmentName()(joinCode.departmentId);
  const code = formatCode(joinCode);
  const revocation = useOnlineAction(async (api) => {
    await api.delete(`/join-codes/${joinCode.id}`);
    onRevoked();
  });

  function share(): void {
    Share.share({ message: invitationWith(joinCode, department) }).catch((error: unknown) =>
      showToast(describeFailure(error), { tone: 'danger' }),
    );
  }

  async function copy(): Promise<void> {
    await setStringAsync(code);
    showToast(t('admin.joinCodes.copied'));
  }

  async function revoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('admin.joinCodes.revokeTitle', { code }),
      message: t('admin.joinCodes.revokeMessage'),
      action: t('admin.joinCodes.revoke'),
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <Drawer title={t('auth.joinCode')} onClose={onClose}>
      <Group gap="lg">
        <View style={styles.ticket}>
          <Text variant="display" centered selectable style={styles.code}>
            {code}
          </Text>
          <Text variant="detail" color="muted" centered>
            {describeExpiry(joinCode)}
          </Text>
        </View>
        <Text color="muted">
          {t('admin.joinCodes.whoMayUse', { department, role: t(`roles.${joinCode.role}`) })}
        </Text>
        <ActionTiles>
          <ActionTile
            primary
            icon={ShareNetworkIcon}
            label={t('admin.joinCodes.share')}
            onPress={share}
          />
          <ActionTile icon={CopyIcon} label={t('admin.joinCodes.copy')} onPress={copy} />
          <ActionTile
            icon={ProhibitIcon}
            label={t('admin.joinCodes.revoke')}
            busy={revocation.isPending}
            onPress={revoke}
          />
        </ActionTiles>
      </Group>
    </Drawer>
  );
}

const useStyles = themed((colors) => ({
  ticket: {
    padding: spacing.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.card,
  },
  code: { letterSpacing: 2 },
}));
