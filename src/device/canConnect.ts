/** Implements `Links.canConnect` with `fetch`, which every runtime of the app has. */
export async function canConnect(
  url: string,
  signal: AbortSignal,
): Promise<boolean> {
  try {
    await fetch(url, {
      method: 'HEAD',
      mode: 'no-cors',
      credentials: 'omit',
      signal,
    });
    return true;
  } catch {
    return signal.aborted;
  }
}
