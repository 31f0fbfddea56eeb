import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {AppText} from './AppText';

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}) {
  return (
    <View style={[layout.row, styles.header]}>
      <AppText role="heading" variant="section" style={layout.shrink}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
});
