import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { showToast } from '@/components/ui/Toasts';
import type { Api } from '@/services/api';
import { describeFailure } from '@/services/failure';
import { useServices } from './useServices';

/**
 * A write that needs the server's answer now, so it does not queue. It succeeds once the copy shows
 * its result, and a failure is told in a toast.
 */
export function useOnlineAction<Input = void, Answer = unknown>(
  call: (api: Api, input: Input) => Promise<Answer>,
): UseMutationResult<Answer, Error, Input> {
  const { api, sync } = useServices();
  return useMutation({
    async mutationFn(input: Input) {
      const answer = await call(api, input);
      await sync.catchUp();
      return answer;
    },
    onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    onError: (error) => showToast(describeFailure(error), { tone: 'danger' }),
  });
}
