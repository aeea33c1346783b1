import type { User } from '@muster/domain/accounts/user';
import { create, type AxiosResponse } from 'axios';

type Call = (
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<AxiosResponse['data']>;

/** Each call resolves to the answer's body, or rejects with `{status, code, message, fields}`. */
export type Client = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

export type Caller = Client & User & { token: string };

export function createClient(baseURL: string, token?: string): Client {
  const http = create({
    baseURL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  function callWith(method: string): Call {
    return async (url, body, headers) => {
      const bodiless = body === undefined && { 'Content-Type': false };
      const { status, data } = await http.request({
        method,
        url,
        data: body,
        headers: { ...bodiless, ...headers },
      });
      if (status < 400) return data;
      throw Object.assign(new Error(), { status, call: `${method} ${url}` }, data);
    };
  }

  return {
    get: callWith('GET'),
    post: callWith('POST'),
    put: callWith('PUT'),
    patch: callWith('PATCH'),
    delete: callWith('DELETE'),
  };
}

export function createCaller(baseURL: string, user: User, token: string): Caller {
  return { ...user, token, ...createClient(baseURL, token) };
}
