import type { MapObject } from '@muster/domain/objects/mapObject';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ChoiceDrawer } from '@/components/layouts/ChoiceDrawer';
import { ActionTile, ActionTiles } from '@/components/ui/ActionTiles';
import {
  ArrowsLeftRightIcon,
  CheckCircleIcon,
  EyeSlashIcon,
  SealCheckIcon,
  SirenIcon,
  WarningIcon,
} from '@/components/ui/icons';
import { t } from '@/configs/translations';
import { useSisterDepartments } from '@/hooks/useDepartments';
import { useDecisions } from '../hooks/useDecisions';

export function DecisionTiles({ object }: { object: MapObject }): ReactElement {
  const { id, unverified, isHazard } = object;
  const { verify, makeHazard, handOver, markFixed, hide } = useDecisions(object);
  const colleagues = useSisterDepartments();
  const [isHandingOver, setHandingOver] = useState(false);

  return (
    <>
      <ActionTiles>
        {unverified && (
          <ActionTile icon={SealCheckIcon} label={t('reports.decide.verify')} onPress={verify} />
        )}
        {!isHazard && (
          <ActionTile icon={WarningIcon} label={t('reports.decide.hazard')} onPress={makeHazard} />
        )}
        <ActionTile
          icon={SirenIcon}
          label={t('reports.decide.incident')}
          onPress={() => router.push(`/incidents/new?objectId=${id}`)}
        />
      </ActionTiles>
      <ActionTiles>
        {colleagues.length > 0 && (
          <ActionTile
            icon={ArrowsLeftRightIcon}
            label={t('reports.decide.handOver')}
            onPress={() => setHandingOver(true)}
          />
        )}
        <ActionTile icon={CheckCircleIcon} label={t('reports.decide.fixed')} onPress={markFixed} />
        {!isHazard && (
          <ActionTile icon={EyeSlashIcon} label={t('reports.decide.hide')} onPress={hide} />
        )}
      </ActionTiles>
      {isHandingOver && (
        <ChoiceDrawer
          title={t('reports.decide.handOverTo')}
          options={colleagues.map((value) => ({ value: value.id, label: value.name }))}
          value={object.ownerDeptId}
          onChange={handOver}
          onClose={() => setHandingOver(false)}
        />
      )}
    </>
  );
}
