import {useEffect} from 'react';
import {useAppNavigation} from '../navigation/routes';

/** For a tab, which stays mounted and so never refetches on mount. */
export function useRefetchOnFocus(
  refetch: (options: {cancelRefetch: boolean}) => unknown,
): void {
  const navigation = useAppNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => refetch({cancelRefetch: false})),
    [navigation, refetch],
  );
}
