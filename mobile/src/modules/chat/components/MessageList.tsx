import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChatsCircleIcon } from '@/components/ui/icons';
import { Empty, Failed, Loading } from '@/components/ui/Placeholders';
import { t } from '@/configs/translations';
import type { FetchedList } from '@/hooks/useFetchedList';
import { spacing } from '@/styles/theme';
import type { Line } from '../transcript';
import { Bubble } from './Bubble';

interface Props {
  transcript: FetchedList<Line>;
  isClosed: boolean;
  ref: Ref<FlatList<Line>>;
}

// A reader this near the end follows new messages. One further up keeps their place.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function Placeholder({ transcript, isClosed }: Omit<Props, 'ref'>): ReactElement {
  const { isLoading, error, refresh } = transcript;
  // The copy already tells that an open channel is empty.
  if (isClosed && isLoading) return <Loading />;
  if (isClosed && error) return <Failed error={error} onRetry={refresh} />;
  return <Empty icon={ChatsCircleIcon} title={t('chat.noMessages')} />;
}

function Earlier({ items, error, refresh, loadMore }: FetchedList<Line>): ReactElement | null {
  if ((items.at(-1)?.message.seq ?? 0) <= 1) return null;
  if (error) return <Button variant="plain" label={t('chat.earlierFailed')} onPress={refresh} />;
  return <Button variant="plain" label={t('chat.earlier')} onPress={loadMore} />;
}

export function MessageList({ transcript, isClosed, ref }: Props): ReactElement {
  if (transcript.items.length === 0) {
    return (
      <View style={styles.placeholder}>
        <Placeholder transcript={transcript} isClosed={isClosed} />
      </View>
    );
  }
  // FlashList cannot be inverted, which is what holds the end in place as the keyboard rises.
  return (
    <FlatList
      ref={ref}
      inverted
      data={transcript.items}
      renderItem={({ item }) => <Bubble {...item} />}
      keyExtractor={({ message }) => message.id}
      initialNumToRender={15}
      ListFooterComponent={<Earlier {...transcript} />}
      onEndReached={transcript.loadMore}
      maintainVisibleContentPosition={KEEP_PLACE}
      // Clipping would keep Android from selecting text.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
