import {useState} from 'react';
import type {ScrollViewProps} from 'react-native';

/** Reports whether the view that takes `scrollProps` is scrolled past `offset`. */
export function useScrollThreshold(offset: number) {
  const [isPastThreshold, setIsPastThreshold] = useState(false);
  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 50,
    onScroll: ({nativeEvent}) =>
      setIsPastThreshold(nativeEvent.contentOffset.y > offset),
  };
  return {isPastThreshold, scrollProps};
}
