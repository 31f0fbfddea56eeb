import {createStore} from 'zustand/vanilla';

type PendingValues = Partial<Record<string, boolean>>;

/** Keeps one request in flight per toggle, and only the newest value waiting. */
export function createToggleSender() {
  /** The newest value of each toggle that has a request in flight. */
  const pendingValues = createStore<PendingValues>(() => ({}));

  /** The call that starts the requests rejects if one fails; later calls resolve at once. */
  async function setValue(
    key: string,
    value: boolean,
    sendValue: (value: boolean) => Promise<void>,
  ): Promise<void> {
    const isSending = key in pendingValues.getState();
    pendingValues.setState({[key]: value});
    if (isSending) {
      return;
    }
    try {
      let sentValue = value;
      await sendValue(sentValue);
      while (pendingValues.getState()[key] !== sentValue) {
        sentValue = !sentValue;
        await sendValue(sentValue);
      }
    } finally {
      pendingValues.setState(({[key]: _value, ...others}) => others, true);
    }
  }

  return {pendingValues, setValue};
}
