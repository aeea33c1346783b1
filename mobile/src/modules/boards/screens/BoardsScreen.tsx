import { isStaff } from '@muster/domain/accounts/roles';
import { boardScopeSchema, type BoardScope } from '@muster/domain/boards/post';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { UnderlinedTabs } from '@/components/layouts/UnderlinedTabs';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { Board } from '../components/Board';
import { useUnreadPosts } from '../hooks/useUnreadPosts';

export function BoardsScreen(): ReactElement {
  const me = useMe();
  const unread = useUnreadPosts();
  const [shown, setShown] = useState<BoardScope>('internal');
  if (!isStaff(me)) return <Redirect href="/public-boards" />;

  const tabs = boardScopeSchema.options.map((value) => {
    const scope = t(`chat.scopes.${value}`);
    const count = unread.filter((post) => post.scope === value).length;
    return { value, label: count > 0 ? t('boards.tabWithCount', { scope, count }) : scope };
  });

  return (
    <Screen
      title={t('boards.title')}
      body="fixed"
      top={<UnderlinedTabs options={tabs} value={shown} onChange={setShown} />}
      add={{ label: t('boards.new'), onPress: () => router.push(`/boards/new?scope=${shown}`) }}
    >
      <Board key={shown} scope={shown} />
    </Screen>
  );
}
