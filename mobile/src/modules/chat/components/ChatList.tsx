import { useState, type ReactElement } from 'react';
import { Group } from '@/components/layouts/Group';
import { List } from '@/components/layouts/List';
import { ChatsCircleIcon } from '@/components/ui/icons';
import { SearchField } from '@/components/ui/SearchField';
import { t } from '@/configs/translations';
import { useIsFirstSync } from '@/hooks/useFreshness';
import { matchesSearch } from '@/utils/matchesSearch';
import { useChats } from '../hooks/useChats';
import { ChatRow } from './ChatRow';

interface Props {
  header?: ReactElement;
  onOpen: (channelId: string) => void;
}

export function ChatList({ header, onOpen }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const chats = useChats().filter(({ name }) => matchesSearch(search, name));
  const words = search.trim()
    ? { title: t('chat.noMatch'), message: t('chat.noMatchMessage') }
    : { title: t('chat.none'), message: t('chat.noneMessage') };

  return (
    <>
      <Group inset>
        <SearchField label={t('chat.search')} value={search} onChange={setSearch} />
      </Group>
      <List
        items={chats}
        header={header}
        isLoading={useIsFirstSync()}
        empty={{ icon: ChatsCircleIcon, ...words }}
        renderItem={(chat) => <ChatRow chat={chat} onPress={() => onOpen(chat.id)} />}
      />
    </>
  );
}
