import {useCallback} from 'react';
import type {Toast} from '../store/toastStore';
import {useDescribeError} from './useDescribeError';
import {useServices} from './useServices';

export function useToast() {
  const {stores} = useServices();
  const describeError = useDescribeError();
  const showToast = useCallback(
    (toast: Toast) => stores.toast.setState({toast}),
    [stores],
  );
  const showError = useCallback(
    (error: unknown) => showToast({message: describeError(error)}),
    [showToast, describeError],
  );
  return {showToast, showError};
}
