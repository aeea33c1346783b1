import { t } from '@/configs/translations';
import type { StoreDefinition } from '@/store/stores';
import { useSetStored } from './useStored';

interface Question {
  /** Names the target: "Delete Hydrant H-12?" */
  title: string;
  message: string;
  action: string;
  cancel?: string;
  /** For a weighty step that destroys nothing. */
  harmless?: boolean;
}

export type OpenQuestion = Question & { resolve: (isConfirmed: boolean) => void };

export const questionStore: StoreDefinition<{ question: OpenQuestion | null }> = {
  name: 'question',
  keep: 'memory',
  initial: { question: null },
};

export function useConfirm(): (question: Question) => Promise<boolean> {
  const setState = useSetStored(questionStore);
  return (question) => new Promise((resolve) => setState({ question: { ...question, resolve } }));
}

export function discardQuestion(): Question {
  return {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    action: t('common.discard'),
    cancel: t('common.keepEditing'),
  };
}
