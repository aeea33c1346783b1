import type { ReactElement } from 'react';
import { ObjectSheet } from '@/modules/objects/components/ObjectSheet';
import type { Selection } from '../stores';
import { PlaceSheet } from './PlaceSheet';

export function SelectionDetail({ selection }: { selection: Selection }): ReactElement | null {
  switch (selection.kind) {
    case 'object':
      return <ObjectSheet key={selection.id} id={selection.id} />;
    case 'place':
      return <PlaceSheet place={selection.place} />;
    default:
      return null;
  }
}
