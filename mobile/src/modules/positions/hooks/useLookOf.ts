import { departmentRecords, type Discipline } from '@muster/domain/organizations/department';
import type { LivePosition } from '@muster/domain/positions/position';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/useRecords';
import type { MarkerLook } from '@/modules/map/drawing/marker';

const VEHICLES: Record<Discipline, MarkerLook> = {
  fire: { icon: 'fire-truck', color: '#B5470F' },
  police: { icon: 'police-car', color: '#1B5FA8' },
  ems: { icon: 'ambulance', color: '#0F7A5A' },
  public_works: { icon: 'truck', color: '#8A5A00' },
  utilities: { icon: 'truck', color: '#6B3FA0' },
  other: { icon: 'car', color: '#404E69' },
};

/** The colour tells the discipline, and the glyph a person from a vehicle or a drone. */
export function useLookOf(): (position: LivePosition) => MarkerLook {
  const departments = useRecords(departmentRecords);
  return useMemo(() => {
    const disciplines = new Map(departments.map(({ id, discipline }) => [id, discipline]));
    return ({ departmentId, subjectKind }) => {
      const vehicle = VEHICLES[disciplines.get(departmentId) ?? 'other'];
      return subjectKind === 'vehicle' ? vehicle : { icon: subjectKind, color: vehicle.color };
    };
  }, [departments]);
}
