import type { Emergency } from '@muster/domain/emergencies/emergency';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useWayTo } from '@/hooks/useMyFix';
import { useNow } from '@/hooks/useNow';
import { pointAt } from '@/modules/map/drawing/geoJson';
import { MODEST_TEXT_SCALE } from '@/styles/theme';
import { formatAge } from '@/utils/formatTime';
import { joinParts } from '@/utils/joinParts';

export function EmergencySummary({ emergency }: { emergency: Emergency }): ReactElement {
  const { displayName, departmentId, raisedAt, fix } = emergency;
  const nameOf = useDepartmentName();
  const now = useNow();
  const way = useWayTo(fix ? pointAt(fix) : undefined);
  const where = fix ? way : t('emergency.positionUnknown');
  return (
    <View>
      <Text variant="heading" maxFontSizeMultiplier={MODEST_TEXT_SCALE}>
        {t('emergency.needsHelp', { name: displayName })}
      </Text>
      <Text variant="label" color="muted">
        {joinParts(nameOf(departmentId), formatAge(raisedAt, now), where)}
      </Text>
    </View>
  );
}
