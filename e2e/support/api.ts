import { stack } from './stack';

export interface Credentials {
  email: string;
  password: string;
}

async function sendRequest(method: string, path: string, body?: object, accessToken?: string) {
  const response = await fetch(stack.apiUrl + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

/** Signs in to the API. Each method resolves to the parsed body and rejects on an error status. */
export async function connectApi({ email, password }: Credentials) {
  const { accessToken } = await sendRequest('POST', '/auth/login', { email, password });
  return {
    accessToken,
    get: (path: string) => sendRequest('GET', path, undefined, accessToken),
    list: async (path: string) => (await sendRequest('GET', path, undefined, accessToken)).items,
    post: (path: string, body?: object) => sendRequest('POST', path, body, accessToken),
    put: (path: string, body: object) => sendRequest('PUT', path, body, accessToken),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body, accessToken),
    delete: (path: string) => sendRequest('DELETE', path, undefined, accessToken),
  };
}
