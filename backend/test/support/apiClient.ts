import { ADMIN_TOKEN } from './scratchState';

/** Calls the API over HTTP. Every call gives `{status, headers, body}`. */
export function apiClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: BodyInit, contentType = 'application/json') {
    const headers = { 'content-type': contentType, ...(token && { authorization: `Bearer ${token}` }) };
    const reply = await fetch(`${url}/api/v1${path}`, { method, headers, body });
    const isJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: await (isJson ? reply.json() : reply.text()),
    };
  }
  const withQuery = (path: string, query?: Record<string, string>) =>
    query ? `${path}?${new URLSearchParams(query)}` : path;
  const withJson = (method: string) => (path: string, body?: unknown) =>
    send(method, path, JSON.stringify(body));

  return {
    url,
    send,
    get: (path: string, query?: Record<string, string>) => send('GET', withQuery(path, query)),
    post: withJson('POST'),
    put: withJson('PUT'),
    patch: withJson('PATCH'),
    delete: withJson('DELETE'),
    as: (otherToken: string) => apiClient(url, otherToken),
    asOperator: () => apiClient(url, ADMIN_TOKEN),
    upload: (content: BodyInit, query = {}) =>
      apiClient(url, ADMIN_TOKEN).send(
        'POST',
        withQuery('/admin/imports', query),
        content,
        'application/octet-stream',
      ),
  };
}
