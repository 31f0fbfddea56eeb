import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';
import type {TabParams} from '../../navigation/routes';

export const SEGMENTS = ['watchlist', 'seen', 'ranking'] as const;

export type Segment = (typeof SEGMENTS)[number];

type MyListsProps = BottomTabScreenProps<TabParams, 'MyLists'>;

/**
 * The selected segment. It is state, because a change of params renders every
 * navigator. The `segment` param is a request from a link or another screen.
 */
export function useSegment() {
  const navigation = useNavigation<MyListsProps['navigation']>();
  const requestedSegment = useRoute<MyListsProps['route']>().params?.segment;
  const [segment, setSegment] = useState(requestedSegment ?? 'watchlist');
  useLayoutEffect(() => {
    if (requestedSegment) {
      setSegment(requestedSegment);
      navigation.setParams({segment: undefined});
    }
  }, [navigation, requestedSegment]);
  return [segment, setSegment] as const;
}
