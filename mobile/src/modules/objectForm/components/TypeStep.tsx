import { categorySchema, type ObjectType } from '@muster/domain/objectTypes/objectType';
import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { MagnifyingGlassIcon } from '@/components/ui/icons';
import { Empty, type EmptyProps } from '@/components/ui/Placeholders';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/configs/translations';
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

/** The given types by category, hazards first. */
export function TypeStep({ types, chosenId, onChoose, empty }: Props): ReactElement {
  const units = useUnits();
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
    if (category !== 'hazard') return undefined;
    return t('objects.dangerZone', { radius: formatDistance(hazardRadiusM, units) });
  }

  return (
    <>
      {types.length > MOST_WITHOUT_SEARCH && (
        <SearchField label={t('objects.form.searchTypes')} value={search} onChange={setSearch} />
      )}
      {groups.map(({ category, members }) => (
        <Group key={category}>
          <SectionTitle title={t(`categories.${category}`)} />
          {members.map((type) => (
            <ChoiceCard
              key={type.id}
              leading={<TypeTile type={type} />}
              title={type.name}
              detail={zoneOf(type)}
              checked={type.id === chosenId}
              onPress={() => onChoose(type)}
            />
          ))}
        </Group>
      ))}
      {groups.length === 0 && (
        <Empty icon={MagnifyingGlassIcon} title={t('objects.form.noMatch')} />
      )}
    </>
  );
}
