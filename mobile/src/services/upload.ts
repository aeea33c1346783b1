import { MINUTE_MS } from '@muster/domain/time';
import type { AxiosRequestConfig } from 'axios';
import { t } from '@/configs/translations';
import type { LocalFile } from '@/device/files/types';
import type { Core } from './core';
import { CallFailure } from './failure';

const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

interface Upload extends Pick<AxiosRequestConfig, 'headers' | 'onUploadProgress'> {
  path: string;
  file: LocalFile;
  fields?: Record<string, string>;
}

/** Posts a multipart form: the fields, then the file. */
export async function upload<Answer>(
  { api, device }: Pick<Core, 'api' | 'device'>,
  { path, file, fields = {}, headers, onUploadProgress }: Upload,
): Promise<Answer> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (!(await device.files.attach(form, file))) {
    throw new CallFailure(410, { code: 'file_gone', message: t('common.fileGone') });
  }

  const answer = await api.post<Answer>(path, form, {
    headers: { ...headers, 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress,
  });
  return answer.data;
}
