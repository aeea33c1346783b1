import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/configs/translations';
import type { FetchedList } from '@/hooks/useFetchedList';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/styles/theme';
import { ADD_BUTTON_SIZE } from '../ui/AddButton';
import { Button } from '../ui/Button';
import { Empty, Failed, Loading, type EmptyProps } from '../ui/Placeholders';

interface Props<Item> extends Partial<Omit<FetchedList<Item>, 'items'>> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement | null;
  empty: EmptyProps;
  header?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** Virtualised, with pull to refresh. Give it records from the copy, or spread a `FetchedList`. */
export function List<Item extends { id: string }>({ ref, ...props }: Props<Item>): ReactElement {
  const { sync } = useServices();
  const { items, renderItem, empty, header, isLoading, error, loadMore } = props;
  const { refresh = () => sync.catchUp() } = props;
  const [isRefreshing, setRefreshing] = useState(false);
  const isCutShort = loadMore && error && items.length > 0;

  function pull(): void {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }

  function placeholder(): ReactElement {
    if (isLoading) return <Loading />;
    return error ? <Failed error={error} onRetry={pull} /> : <Empty {...empty} />;
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder()}
      ListFooterComponent={
        isCutShort ? <Button variant="plain" label={t('common.moreFailed')} onPress={pull} /> : null
      }
      refreshing={isRefreshing}
      onRefresh={pull}
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default a row added at the top would stay scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: ADD_BUTTON_SIZE + spacing.xxl },
});
