import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDescribeError} from '../../hooks/useDescribeError';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/theme';
import {ErrorText} from '../ErrorText';

interface ImportFooterProps {
  error: Error | null;
  children: ReactNode;
}

/** Keeps the next step, and its failure, in view under a long preview. */
export function ImportFooter({error, children}: ImportFooterProps) {
  const {columnPadding, bottomPadding} = useLayout();
  const describeError = useDescribeError();
  return (
    <View
      style={[
        styles.footer,
        {paddingHorizontal: columnPadding, paddingBottom: bottomPadding},
      ]}>
      {error && <ErrorText message={describeError(error)} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: spacing.sm, paddingTop: spacing.sm},
});
