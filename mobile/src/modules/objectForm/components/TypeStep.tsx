import { isStaff } from '@muster/domain/accounts/roles';
import { categorySchema, type ObjectType } from '@muster/domain/objectTypes/objectType';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { MagnifyingGlassIcon } from '@/components/ui/icons';
import { Empty, type EmptyProps } from '@/components/ui/Placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useUnits } from '@/hooks/useUnits';
import { TypeTile } from '@/modules/map/components/TypeIcon';
import { formatDistance } from '@/utils/formatDistance';
import { matchesSearch } from '@/utils/matchesSearch';

const MOST_WITHOUT_SEARCH = 8;

interface Props {
  types: ObjectType[];
  chosenId: string;
  onChoose: (type: ObjectType) => void;
  empty: EmptyProps;
}

/** Staff get the types by category, hazards first. A resident's report has neither category nor zone. */
export function TypeStep({ types, chosenId, onChoose, empty }: Props): ReactElement {
  const units = useUnits();
  const isForStaff = isStaff(useMe());
  const [search, setSearch] = useState('');
  if (types.length === 0) return <Empty {...empty} />;

  const matches = types
    .filter(({ name }) => matchesSearch(search, name))
    .sort((a, b) => a.name.localeCompare(b.name));
  const groups = categorySchema.options
    .map((category) => ({
      category,
      members: matches.filter((type) => type.category === category),
    }))
    .filter(({ members }) => members.length > 0);

  function zoneOf({ category, hazardRadiusM }: ObjectType): string | undefined {
    if (category !== 'hazard' || !isForStaff) return undefined;
    return t('objects.dangerZone', { radius: formatDistance(hazardRadiusM, units) });
  }

  function card(type: ObjectType): ReactElement {
    return (
      <ChoiceCard
        key={type.id}
        leading={<TypeTile type={type} />}
        title={type.name}
        detail={zoneOf(type)}
        checked={type.id === chosenId}
        onPress={() => onChoose(type)}
      />
    );
  }

  return (
    <>
      {types.length > MOST_WITHOUT_SEARCH && (
        <SearchField label={t('objects.form.searchTypes')} value={search} onChange={setSearch} />
      )}
      {isForStaff ? (
        groups.map(({ category, members }) => (
          <Group key={category}>
            <SectionTitle title={t(`categories.${category}`)} />
            {members.map(card)}
          </Group>
        ))
      ) : (
        <Group>{matches.map(card)}</Group>
      )}
      {matches.length === 0 && (
        <Empty icon={MagnifyingGlassIcon} title={t('objects.form.noMatch')} />
      )}
    </>
  );
}
