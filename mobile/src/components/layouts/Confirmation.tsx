import type { ReactElement } from 'react';
import { t } from '@/configs/translations';
import { questionStore } from '@/hooks/useConfirm';
import { useSetStored, useStored } from '@/hooks/useStored';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Drawer } from './Drawer';

/** Shows the question that `useConfirm` asks. Mounted once, above every screen. */
export function Confirmation(): ReactElement | null {
  const question = useStored(questionStore, (state) => state.question);
  const setState = useSetStored(questionStore);
  if (!question) return null;

  const { title, message, action, cancel = t('common.cancel'), harmless, resolve } = question;
  function answer(isConfirmed: boolean): void {
    setState({ question: null });
    resolve(isConfirmed);
  }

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
