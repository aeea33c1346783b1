import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/configs/translations';
import { spacing, themed } from '@/styles/theme';
import { toggled } from '@/utils/toggled';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { ChoiceDrawer } from './ChoiceDrawer';
import { Field } from '../ui/Field';
import { ArrowsDownUpIcon, FunnelIcon } from '../ui/icons';
import type { Option } from '../ui/option';
import { Text } from '../ui/Text';
import { Drawer } from './Drawer';
import { Group } from './Group';

export interface FilterGroup<Key extends string> {
  key: Key;
  label: string;
  options: Option<string>[];
}

/** The values chosen in each group. A group with none lets everything through. */
export type Filters<Key extends string> = Partial<Record<Key, string[]>>;

export function passesFilter(chosen: string[] | undefined, ...values: string[]): boolean {
  return !chosen?.length || values.some((value) => chosen.includes(value));
}

interface FilterProps<Key extends string> {
  groups: FilterGroup<Key>[];
  filters: Filters<Key>;
  onFilter: (filters: Filters<Key>) => void;
}

interface Props<Sort, Key extends string> extends FilterProps<Key> {
  /** "12 incidents" */
  summary: string;
  sorts: Option<Sort>[];
  sort: Sort;
  onSort: (sort: Sort) => void;
}

function FilterDrawer<Key extends string>(
  props: FilterProps<Key> & { onClose: () => void },
): ReactElement {
  const { groups, filters, onFilter, onClose } = props;
  return (
    <Drawer
      title={t('common.filter')}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="outline"
            label={t('common.clearAll')}
            onPress={() => onFilter({})}
          />
          <Button grow label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Group gap="lg">
        {groups.map(({ key, label, options }) => (
          <Field key={key} label={label}>
            <Chips
              role="checkbox"
              options={options}
              chosen={filters[key] ?? []}
              onPress={(value) =>
                onFilter({ ...filters, [key]: toggled(filters[key] ?? [], value) })
              }
            />
          </Field>
        ))}
      </Group>
    </Drawer>
  );
}

/** The bar above a list, with its two drawers. */
export function SortAndFilter<Sort, Key extends string>(props: Props<Sort, Key>): ReactElement {
  const { summary, sorts, sort, onSort, ...filtering } = props;
  const styles = useStyles();
  const [open, setOpen] = useState<'sort' | 'filter' | null>(null);
  const close = (): void => setOpen(null);
  const count = filtering.groups.filter(({ key }) => filtering.filters[key]?.length).length;

  return (
    <View style={styles.bar}>
      <Text variant="detail" color="muted" aria-live="polite" style={styles.summary}>
        {summary}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="plain"
          icon={ArrowsDownUpIcon}
          label={t('common.sort')}
          onPress={() => setOpen('sort')}
        />
        <Button
          variant="plain"
          icon={FunnelIcon}
          label={count > 0 ? t('common.filterCount', { count }) : t('common.filter')}
          onPress={() => setOpen('filter')}
        />
      </View>
      {open === 'sort' && (
        <ChoiceDrawer
          title={t('common.sort')}
          options={sorts}
          value={sort}
          onChange={onSort}
          onClose={close}
        />
      )}
      {open === 'filter' && <FilterDrawer {...filtering} onClose={close} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  summary: { flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginLeft: 'auto' },
}));
