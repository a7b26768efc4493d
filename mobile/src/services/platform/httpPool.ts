import {
  PoolDeferral,
  poolProblemSchema,
  PoolRefusal,
  provinceStatsSchema,
  shareReceiptSchema,
  type PoolApi,
} from '@olive/core/pool';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

const DEADLINE_MS = 10_000;

// `withCredentials: false` is not enough. XMLHttpRequest sends cookies to a page's own origin
// regardless, and the fetch adapter drops the option on phones, where Expo then includes them.
const fetchAnonymously: typeof fetch = (request, options) =>
  fetch(request, {
    ...options,
    credentials: 'omit',
    referrerPolicy: 'no-referrer',
    redirect: 'error',
  });

// Not axios's `timeout`, which only aborts: on Android, Expo never settles the reading of a body
// that was cut short, and the call would hang for good.
function withDeadline<T>(work: (signal: AbortSignal) => Promise<T>) {
  const controller = new AbortController();
  return new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`The pool did not answer within ${DEADLINE_MS / 1000} seconds`));
      controller.abort();
    }, DEADLINE_MS);
    work(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Null unless the answer shows that nothing was stored. */
function asVerdict(error: unknown) {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return null;
  const { status, data, headers } = response;
  const problem = poolProblemSchema.safeParse(data).data;
  const wait = Number(headers['retry-after']);
  if (status === 503 && problem && wait >= 0) return new PoolDeferral(problem.message, wait);
  return status >= 400 && status < 500
    ? new PoolRefusal(problem?.message ?? `The pool answered ${status}`, problem?.field)
    : null;
}

export function createHttpPool(baseUrl: string): PoolApi {
  const client = axios.create({
    baseURL: baseUrl,
    adapter: 'fetch',
    env: { fetch: fetchAnonymously },
    // Otherwise a browser's XSRF-TOKEN cookie is copied into a header.
    withXSRFToken: false,
  });

  async function call(request: AxiosRequestConfig): Promise<unknown> {
    try {
      return (await withDeadline((signal) => client.request({ ...request, signal }))).data;
    } catch (error) {
      throw asVerdict(error) ?? error;
    }
  }

  return {
    // Named one by one, so that a wider object cannot carry anything else off the phone.
    async share({ province, date, season, olivesKg, oilKg }) {
      const data = { province, date, season, olivesKg, oilKg };
      return shareReceiptSchema.parse(await call({ method: 'post', url: '/shares', data }));
    },
    async stats(province, season) {
      return provinceStatsSchema.parse(await call({ url: '/stats', params: { province, season } }));
    },
  };
}
