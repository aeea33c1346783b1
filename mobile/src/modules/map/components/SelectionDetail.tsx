import type { ReactElement } from 'react';
import { ObjectSheet } from '@/modules/objects/components/ObjectSheet';
import { IncidentSheet } from '@/modules/incidents/components/IncidentSheet';
import { PositionSheet } from '@/modules/positions/components/PositionSheet';
import type { Selection } from '../stores';
import { PlaceSheet } from './PlaceSheet';

export function SelectionDetail({ selection }: { selection: Selection }): ReactElement {
  switch (selection.kind) {
    case 'object':
      return <ObjectSheet key={selection.id} id={selection.id} />;
    case 'place':
      return <PlaceSheet place={selection.place} />;
    case 'incident':
      return <IncidentSheet id={selection.id} />;
    case 'position':
      return <PositionSheet id={selection.id} />;
  }
}
