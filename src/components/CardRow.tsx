import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {ListRow} from './ListRow';

/** A `ListRow` on a glass card of its own. */
export function CardRow(props: Omit<ComponentProps<typeof ListRow>, 'style'>) {
  return <ListRow {...props} style={[layout.card, styles.row]} />;
}

const styles = StyleSheet.create({row: {paddingVertical: 12}});
