import { limits } from '@muster/domain/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Group } from '@/components/layouts/Group';
import { DateField } from '@/components/ui/DateField';
import { DistanceField } from '@/components/ui/DistanceField';
import { WarningIcon } from '@/components/ui/icons';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useUnits } from '@/hooks/useUnits';
import { formatHazard, type HazardSettings } from '@/modules/objects/formatHazard';
import type { Problems } from '../problems';

interface Props {
  value: HazardSettings;
  onChange: (change: Partial<HazardSettings>) => void;
  problems: Problems;
}

function ZoneAndExpiry({ value, onChange, problems }: Props): ReactElement {
  return (
    <>
      <DistanceField
        label={t('objects.form.radius')}
        metres={value.hazardRadiusM}
        onChange={(hazardRadiusM) => onChange({ hazardRadiusM })}
        isRefused={!!problems.hazardRadiusM}
        mostM={limits.hazardRadiusM}
      />
      <DateField
        mode="datetime"
        label={t('objects.field.hazardExpiresAt')}
        placeholder={t('objects.form.noExpiry')}
        value={value.hazardExpiresAt ? new Date(value.hazardExpiresAt) : null}
        earliest={new Date()}
        onChange={(moment) => onChange({ hazardExpiresAt: moment.toISOString() })}
        onClear={() => onChange({ hazardExpiresAt: null })}
        error={problems.hazardExpiresAt}
      />
    </>
  );
}

export function HazardFields(
  props: Props & { onToggle: (isHazard: boolean) => void },
): ReactElement {
  const { value, onToggle, problems } = props;
  const units = useUnits();
  const [isUnfolded, setUnfolded] = useState(false);
  const hasProblem = !!(problems.hazardRadiusM ?? problems.hazardExpiresAt);
  if (hasProblem && !isUnfolded) setUnfolded(true);

  return (
    <Group>
      <SwitchRow
        icon={WarningIcon}
        iconColor={value.isHazard ? 'danger' : 'muted'}
        title={t('objects.hazard')}
        detail={value.isHazard ? formatHazard(value, units) : t('objects.form.hazardOff')}
        value={value.isHazard}
        onChange={onToggle}
      />
      {isUnfolded && (value.isHazard || hasProblem) && <ZoneAndExpiry {...props} />}
      {!isUnfolded && value.isHazard && (
        <Tappable hitSlop={LINK_SLOP} onPress={() => setUnfolded(true)} style={styles.link}>
          <Text variant="label" color="action">
            {t('objects.form.changeZone')}
          </Text>
        </Tappable>
      )}
    </Group>
  );
}

// It reaches further down than up, so as not to take taps from the switch.
const LINK_SLOP = { top: 8, bottom: 20, left: 16, right: 16 };

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end' },
});
