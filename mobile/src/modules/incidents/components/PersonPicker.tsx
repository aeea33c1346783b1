import { metresBetween } from '@muster/domain/geometry/distance';
import type { LatLng } from '@muster/domain/geometry/schema';
import type { Participant } from '@muster/domain/incidents/incident';
import type { List } from '@muster/domain/input/list';
import { limits } from '@muster/domain/limits';
import { isStale, type LivePosition } from '@muster/domain/positions/position';
import { isOpenTask } from '@muster/domain/tasks/rules';
import { taskRecords } from '@muster/domain/tasks/task';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SearchDrawer } from '@/components/layouts/SearchDrawer';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { formatDistance } from '@/utils/formatDistance';
import { joinParts } from '@/utils/joinParts';
import { matchesSearch } from '@/utils/matchesSearch';

const MOST_SHOWN = 30;
const UNKNOWN_DISTANCE = Number.MAX_SAFE_INTEGER;

/** Metres to a place, for each person whose fresh position this user may see. */
function useDistancesTo(place: LatLng | undefined): Map<string, number> {
  const { api } = useServices();
  const path = `/positions?limit=${limits.pageSize}`;
  const { data, dataUpdatedAt } = useQuery({
    queryKey: [path],
    enabled: place !== undefined,
    gcTime: 0,
    queryFn: async () => (await api.get<List<LivePosition>>(path)).data.items,
  });
  if (!place || !data) return new Map();
  const fresh = data.filter(({ recordedAt }) => !isStale(recordedAt, dataUpdatedAt));
  return new Map(fresh.map((position) => [position.subjectId, metresBetween(position, place)]));
}

interface Props {
  title: string;
  people: Participant[];
  chosenId?: string | null;
  /** Those nearest to it come first. */
  near: LatLng | undefined;
  onPick: (person: Participant) => void;
  onClose: () => void;
}

export function PersonPicker({
  title,
  people,
  chosenId,
  near,
  onPick,
  onClose,
}: Props): ReactElement {
  const nameOf = useDepartmentName();
  const units = useUnits();
  const openTasks = useRecords(taskRecords).filter(isOpenTask);
  const distances = useDistancesTo(near);
  const [search, setSearch] = useState('');

  const rankOf = ({ id }: Participant): number => distances.get(id) ?? UNKNOWN_DISTANCE;
  const found = people
    .filter(({ displayName, departmentId }) =>
      matchesSearch(search, displayName, nameOf(departmentId)),
    )
    .sort((a, b) => rankOf(a) - rankOf(b) || a.displayName.localeCompare(b.displayName));

  function describe({ id, departmentId }: Participant): string {
    const metres = distances.get(id);
    const count = openTasks.filter(({ assigneeId }) => assigneeId === id).length;
    return joinParts(
      nameOf(departmentId),
      metres !== undefined &&
        t('incidents.people.away', { distance: formatDistance(metres, units) }),
      t('incidents.people.openTasks', { count }),
    );
  }

  return (
    <SearchDrawer
      title={title}
      search={{ label: t('incidents.people.search'), value: search, onChange: setSearch }}
      onClose={onClose}
    >
      {found.slice(0, MOST_SHOWN).map((person) => (
        <ChoiceCard
          key={person.id}
          title={person.displayName}
          detail={describe(person)}
          checked={person.id === chosenId}
          onPress={() => {
            onClose();
            onPick(person);
          }}
        />
      ))}
      {found.length === 0 && <Text color="muted">{t('incidents.people.noMatch')}</Text>}
      {found.length > MOST_SHOWN && (
        <Text color="muted">
          {t('incidents.people.more', { count: found.length - MOST_SHOWN })}
        </Text>
      )}
    </SearchDrawer>
  );
}
