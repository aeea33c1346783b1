import { memo, type ReactElement } from 'react';
import { EmergenciesLayer } from '@/modules/emergency/components/EmergenciesLayer';
import { IncidentsLayer } from '@/modules/incidents/components/IncidentsLayer';
import { PositionsLayer } from '@/modules/positions/components/PositionsLayer';
import { PublicAlertsLayer } from '@/modules/publicAlerts/components/AlertAreas';
import { DroppedPin } from './DroppedPin';
import { MyPosition } from './MyPosition';
import { ObjectsLayer } from './ObjectsLayer';

/** All that the home map draws. Each layer reads its own data, so that it alone redraws. */
export const HomeLayers = memo(function HomeLayers(): ReactElement {
  return (
    <>
      <PublicAlertsLayer />
      <ObjectsLayer />
      <PositionsLayer />
      <IncidentsLayer />
      <EmergenciesLayer />
      <DroppedPin />
      <MyPosition />
    </>
  );
});
