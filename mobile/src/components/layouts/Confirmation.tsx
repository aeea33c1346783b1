import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { t } from '@/configs/translations';
import { questionStore, type OpenQuestion } from '@/hooks/useConfirm';
import { useSetStored, useStored } from '@/hooks/useStored';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Drawer } from './Drawer';

function QuestionDrawer({ question }: { question: OpenQuestion }): ReactElement {
  const { title, message, action, cancel = t('common.cancel'), harmless, resolve } = question;
  const setState = useSetStored(questionStore);
  const pathname = usePathname();
  const [askedOn] = useState(pathname);

  function answer(isConfirmed: boolean): void {
    setState({ question: null });
    resolve(isConfirmed);
  }

  // Over another screen, it would seem to be about that one.
  const withdraw = useEffectEvent(() => answer(false));
  useEffect(() => {
    if (pathname !== askedOn) withdraw();
  }, [pathname, askedOn]);

  return (
    <Drawer
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button grow variant="outline" label={cancel} onPress={() => answer(false)} />
          <Button
            grow
            variant={harmless ? 'filled' : 'danger'}
            label={action}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Text color="muted">{message}</Text>
    </Drawer>
  );
}

/** Shows the question that `useConfirm` asks. Mounted once, above every screen. */
export function Confirmation(): ReactElement | null {
  const question = useStored(questionStore, (state) => state.question);
  return question && <QuestionDrawer question={question} />;
}
