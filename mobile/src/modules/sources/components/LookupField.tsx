import type { List } from '@muster/domain/input/list';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SearchDrawer } from '@/components/layouts/SearchDrawer';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { MagnifyingGlassIcon } from '@/components/ui/icons';
import type { Option } from '@/components/ui/option';
import { PickerBox } from '@/components/ui/PickerBox';
import { Failed, Loading } from '@/components/ui/Placeholders';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';

interface Lookup<Item, Value> {
  label: string;
  searchLabel: string;
  path: string;
  toOption: (item: Item) => Option<Value>;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function LookupDrawer<Item, Value>(
  props: Lookup<Item, Value> & { onClose: () => void },
): ReactElement {
  const { label, searchLabel, path, toOption, value, onChange, onClose } = props;
  const { api } = useServices();
  const [search, setSearch] = useState('');
  const { data, error, isPending, refetch } = useQuery({
    queryKey: [path, search],
    queryFn: async ({ signal }) =>
      (await api.get<List<Item>>(path, { params: { search }, signal })).data,
    placeholderData: keepPreviousData,
  });

  return (
    <SearchDrawer
      title={label}
      search={{ label: searchLabel, value: search, onChange: setSearch }}
      onClose={onClose}
    >
      {isPending && <Loading />}
      {error && <Failed error={error} onRetry={refetch} />}
      {data?.items.length === 0 && <Text color="muted">{t('imports.source.noMatches')}</Text>}
      {data?.items.map(toOption).map((option) => (
        <ChoiceCard
          key={String(option.value)}
          title={option.label}
          detail={option.detail}
          checked={option.value === value}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </SearchDrawer>
  );
}

interface Props<Item, Value> extends Lookup<Item, Value> {
  text: string | undefined;
  hint?: string;
  onClear: () => void;
}

/** One choice from a list so long that the server searches it. */
export function LookupField<Item, Value>({
  text,
  hint,
  onClear,
  ...lookup
}: Props<Item, Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        icon={MagnifyingGlassIcon}
        label={lookup.label}
        text={text}
        hint={hint}
        onOpen={() => setOpen(true)}
        onClear={onClear}
      />
      {isOpen && <LookupDrawer {...lookup} onClose={() => setOpen(false)} />}
    </>
  );
}
