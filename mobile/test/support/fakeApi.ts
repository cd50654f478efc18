import { DEMO_HEADER } from '@apt/contract/api/system';
import { AxiosError } from 'axios';
import { http } from '@/lib/api/client';
import { emptyState, FakeRefusal, fakeRoutes } from './fakeRoutes';

const matchPath = (path, url) => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>\\d+)')}$`).exec(url);

/**
 * Puts a server with fixed records behind the app's axios instance. Every request and answer passes
 * through the contract's schemas; one that does not fit is listed in `breaches` and fails with a 500.
 */
export function installFakeApi() {
  const state = emptyState();
  const routes = fakeRoutes(state);
  const calls = [];
  const breaches = [];
  let fault;

  async function answer([endpoint, handle], { url, params, data, headers }) {
    if (endpoint.access === 'user' && headers.Authorization !== `Bearer ${state.session?.token}`)
      throw new FakeRefusal(401, 'unauthenticated');
    const reply = await handle({
      params: endpoint.params?.parse({ ...matchPath(endpoint.path, url).groups }),
      query: endpoint.query?.parse(params ?? {}),
      body: endpoint.body?.parse(JSON.parse(data)),
    });
    return endpoint.response
      ? { status: endpoint.status ?? 200, data: endpoint.response.parse(reply) }
      : { status: 204 };
  }

  function asReply(error) {
    if (!(error instanceof FakeRefusal)) breaches.push(error.message);
    const { status = 500, code = 'internal', message } = error;
    return { status, data: { error: { code, message } } };
  }

  http.defaults.adapter = async (config) => {
    calls.push(`${config.method.toUpperCase()} ${config.url}`);
    const route = routes.findLast(
      ([{ method, path }]) => method === config.method && matchPath(path, config.url),
    );
    const failure = !fault?.only || fault.only === route?.[0] ? fault?.kind : undefined;
    const noAnswer = (code) => new AxiosError(failure, code, config);

    if (failure === 'offline') throw noAnswer(AxiosError.ERR_NETWORK);
    if (failure === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw noAnswer(AxiosError.ECONNABORTED);
    }
    const refusal =
      failure === 503 ? new FakeRefusal(503, 'unavailable') : !route && new FakeRefusal(404, 'not_found');
    const reply = refusal ? asReply(refusal) : await answer(route, config).catch(asReply);
    if (failure === 'lost reply') throw noAnswer(AxiosError.ERR_NETWORK);

    const response = { ...reply, config, headers: { [DEMO_HEADER]: String(state.demo) } };
    if (reply.status >= 400)
      throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
    return response;
  };

  return {
    state,
    calls,
    breaches,
    /** Answers an endpoint in place of the fixed records. */
    on: (endpoint, handle) => void routes.push([endpoint, handle]),
    /** Fails every call, or only one endpoint's, with `503`, `'timeout'`, `'offline'` or `'lost reply'`. */
    fail: (kind, only?) => void (fault = { kind, only }),
    recover: () => void (fault = undefined),
  };
}
