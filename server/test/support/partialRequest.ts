import {once} from 'node:events';
import {request as createRequest} from 'node:http';

/** Sends a PUT with the first half of `body`, and resolves once the server is reading it. */
export async function startPartialRequest(url, {token}, body) {
  const encoded =
    body instanceof FormData ? new Response(body) : Response.json(body);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const request = createRequest(url, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': encoded.headers.get('content-type'),
      'content-length': bytes.length,
      expect: '100-continue',
    },
  });
  const outcome = new Promise(resolve => {
    request.on('response', response => resolve(response.resume().statusCode));
    request.on('error', () => resolve('disconnected'));
  });
  await Promise.race([once(request, 'continue'), outcome]);
  const sentByteCount = Math.floor(bytes.length / 2);
  request.write(bytes.subarray(0, sentByteCount));
  return {
    /** The response status, or 'disconnected'. */
    outcome,
    sendRemainder: () => request.end(bytes.subarray(sentByteCount)),
    closeConnection: () => request.socket.end(),
  };
}
