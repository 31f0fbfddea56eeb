import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

/** The line above a group of rows: a title, then a note or an action. */
export function ListSummary({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={[layout.row, styles.summary]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
    paddingVertical: spacing.xs,
  },
});
