import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {spacing} from '../../styles/theme';

export function StepHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText color="secondary" centered>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.sm, paddingVertical: spacing.sm},
});
