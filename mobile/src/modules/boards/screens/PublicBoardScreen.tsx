import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { t } from '@/configs/translations';
import { Board } from '../components/Board';

/** The residents' tab. */
export function PublicBoardScreen(): ReactElement {
  return (
    <Screen kind="tab" title={t('boards.title')} body="fixed">
      <Board scope="public" />
    </Screen>
  );
}
