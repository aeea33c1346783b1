import type { Warning } from '@muster/domain/warnings/warning';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Group } from '@/components/layouts/Group';
import { Button } from '@/components/ui/Button';
import { CheckIcon, WarningIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useMyFix } from '@/hooks/useMyFix';
import { useServices } from '@/hooks/useServices';
import { OpenIncidentButton } from '@/modules/incidents/components/OpenIncidentButton';
import {
  FLOATING_SHADOW,
  MODEST_TEXT_SCALE,
  radius,
  spacing,
  themed,
  useColors,
  useIsCramped,
} from '@/styles/theme';
import { acknowledgeWarnings } from '../acknowledgeWarnings';
import { useWithHazards } from '../hooks/useOpenWarnings';
import { mostPressingFirst } from '../myWarnings';
import { WarningItem } from './WarningItem';

function headlineOf({ whereabouts, level }: Warning, count: number): string {
  if (whereabouts === 'zone') return t('warnings.inZone');
  if (count > 1) return t('warnings.nearby', { count });
  if (level === 'zone') return t('warnings.wasInZone');
  return whereabouts === 'away' ? t('warnings.passed') : t('warnings.nearby', { count });
}

/** It leaves the rest of the screen usable, and only Acknowledge closes it. */
export function WarningSheet({ warnings }: { warnings: Warning[] }): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const maxHeight = isCramped ? '88%' : '75%';
  const services = useServices();
  const fix = useMyFix();
  const items = mostPressingFirst(useWithHazards(warnings), fix);

  // The keyboard would cover it.
  const soundings = warnings.map(({ soundedAt }) => soundedAt).join();
  useEffect(() => Keyboard.dismiss(), [soundings]);

  const [first] = items;
  if (!first) return null;

  // In large text it scrolls, and leaves its room to the advice.
  const toIncident = items.length === 1 && (
    <OpenIncidentButton
      objectId={first.hazard.id}
      onOpen={() => acknowledgeWarnings(services, items)}
    />
  );
  return (
    <View role="alert" style={[styles.sheet, { maxHeight, paddingBottom: bottom }]}>
      <View style={styles.band}>
        <WarningIcon size={32} weight="fill" color={colors.onColor} />
        <Text
          variant="header"
          color="onColor"
          role="heading"
          maxFontSizeMultiplier={MODEST_TEXT_SCALE}
          style={styles.headline}
        >
          {headlineOf(first.warning, items.length)}
        </Text>
      </View>
      <ScrollView alwaysBounceVertical={false} persistentScrollbar>
        {items.map((item) => (
          <View key={item.hazard.id} style={item !== first && styles.divided}>
            <WarningItem {...item} fix={fix} />
          </View>
        ))}
        {isCramped && <Group inset>{toIncident}</Group>}
      </ScrollView>
      <View style={styles.actions}>
        <Button
          icon={CheckIcon}
          label={t('warnings.acknowledge', { count: items.length })}
          onPress={() => acknowledgeWarnings(services, items)}
        />
        {!isCramped && toIncident}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  sheet: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.alarm,
  },
  headline: { flex: 1 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  actions: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
