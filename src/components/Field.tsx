import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {AppText} from './AppText';
import {ErrorText} from './ErrorText';

export interface FieldProps {
  label: string;
  /** Drawn at the end of the label's line, as a character counter is. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
}

/** The label above a form control, and the hint or error under it. */
export function Field({
  label,
  labelAccessory,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}) {
  return (
    <View style={styles.field}>
      <View style={layout.labelRow}>
        <AppText variant="label" color="secondary" style={layout.shrink}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      <ErrorText message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
