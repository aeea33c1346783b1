import type { SessionLoss } from '@muster/domain/accounts/signIn';
import { problemSchema } from '@muster/domain/input/problem';
import { SECOND_MS } from '@muster/domain/time';
import { create, isAxiosError, type AxiosInstance } from 'axios';
import { t } from '@/configs/translations';
import { CallFailure } from './failure';

export type Api = AxiosInstance;

export interface Credentials {
  readToken: () => Promise<string | null>;
  onSessionLost: (loss: SessionLoss) => void;
}

export const ANSWER_TIMEOUT_MS = 10 * SECOND_MS;

export function isSessionLoss(code: unknown): code is SessionLoss {
  return code === 'session_ended' || code === 'session_expired';
}

export function bearer(token: string | null): string {
  return `Bearer ${token ?? ''}`;
}

function toFailure(error: unknown): CallFailure {
  const response = isAxiosError(error) ? error.response : undefined;
  const problem = problemSchema.safeParse(response?.data).data;
  if (problem) return new CallFailure(response?.status, problem);
  if (response?.status === 413) {
    return new CallFailure(413, { code: 'too_large', message: t('common.tooLarge') });
  }
  // Any other answer came from a proxy or a Wi-Fi sign-in page, and must not roll a write back.
  return new CallFailure();
}

/** Every call carries the session, and every failure is a `CallFailure`. */
export function createApi(baseURL: string, { readToken, onSessionLost }: Credentials): Api {
  const api = create({ baseURL, timeout: ANSWER_TIMEOUT_MS });

  api.interceptors.request.use(async (request) => {
    request.headers.Authorization ??= bearer(await readToken());
    // Without this, axios labels an empty POST as a form.
    if (request.data === undefined) request.headers.setContentType(false);
    return request;
  });

  api.interceptors.response.use(
    (response) => {
      const isWebPage = String(response.headers['content-type']).includes('text/html');
      if (isWebPage) throw new CallFailure();
      return response;
    },
    async (error: unknown) => {
      const failure = toFailure(error);
      const code = failure.problem?.code;
      const sentAs = isAxiosError(error) && error.config?.headers.Authorization;
      // A late answer to an earlier session's call says nothing about this one.
      if (isSessionLoss(code) && sentAs === bearer(await readToken())) onSessionLost(code);
      throw failure;
    },
  );
  return api;
}
