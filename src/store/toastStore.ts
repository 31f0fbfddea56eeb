import {createStore} from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
}

export function createToastStore() {
  return createStore<{toast: Toast | null}>(() => ({toast: null}));
}
