import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { t } from '@/configs/translations';
import { describeFailure, isRefusal } from '@/services/failure';
import { radius, spacing, themed, useColors } from '@/styles/theme';
import { goBack } from '@/utils/goBack';
import { Button } from './Button';
import { CloudSlashIcon, LockSimpleIcon, type Icon } from './icons';
import type { Action } from './option';
import { Text } from './Text';

export interface EmptyProps {
  icon: Icon;
  title: string;
  message?: string;
  action?: Action;
}

export function Empty({ icon: Glyph, title, message, action }: EmptyProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.placeholder}>
      <View style={styles.tile}>
        <Glyph size={36} color={colors.action} />
      </View>
      <Text variant="header" centered>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" centered style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}

export function Loading(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.placeholder}>
      <ActivityIndicator size="large" color={colors.action} aria-label={t('common.loading')} />
    </View>
  );
}

/** Offers another try only where one could help. */
export function Failed({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  if (isRefusal(error)) {
    return (
      <Empty
        icon={LockSimpleIcon}
        title={t('common.notAvailable')}
        message={t('shell.notFoundMessage')}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    );
  }
  return (
    <Empty
      icon={CloudSlashIcon}
      title={t('common.couldNotLoad')}
      message={describeFailure(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const useStyles = themed((colors) => ({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  tile: {
    padding: 20,
    marginBottom: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.tile,
  },
  message: { maxWidth: 320, marginBottom: spacing.sm, fontSize: 15 },
}));
