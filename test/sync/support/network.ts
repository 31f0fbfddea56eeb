import {once} from 'node:events';
import {createServer, request as sendRequest} from 'node:http';
import {buffer} from 'node:stream/consumers';

/** A response with the API's `{code, message}` body. */
export function createErrorResponse(status, headers = {}) {
  return {
    status,
    headers: {'content-type': 'application/json', ...headers},
    body: JSON.stringify({code: 'error', message: 'Try again.'}),
  };
}

/**
 * Starts a proxy between one phone and the test server. `intercept` returns the
 * response for a request, or null to close the connection without one.
 */
export async function startNetwork(serverUrl) {
  const forwardUnchanged = (_request, forward) => forward();
  const network = {
    isOnline: true,
    intercept: forwardUnchanged,
    /** Every request other than GET that the phone has sent. */
    writes: [],
    interceptWrites(handleWrite) {
      network.intercept = (request, forward) =>
        request.method === 'GET' ? forward() : handleWrite(forward);
    },
    /** The server applies each write, and the phone gets no response. */
    dropWriteResponses() {
      network.interceptWrites(forward => forward().then(() => null));
    },
    restore() {
      network.isOnline = true;
      network.intercept = forwardUnchanged;
    },
  };

  async function forwardRequest({method, url, headers}, body) {
    const {hostname, port} = new URL(serverUrl);
    const request = sendRequest({hostname, port, path: url, method, headers});
    const [response] = await once(request.end(body), 'response');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: await buffer(response),
    };
  }

  const proxy = createServer(async (request, response) => {
    const body = await buffer(request);
    if (request.method !== 'GET') {
      network.writes.push({url: request.url, body: JSON.parse(String(body))});
    }
    const result = await network.intercept(request, () =>
      forwardRequest(request, body),
    );
    if (result) {
      response.writeHead(result.status, result.headers).end(result.body);
    } else {
      response.destroy();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(network, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stop: () => new Promise(resolve => proxy.close(resolve)),
  });
}
