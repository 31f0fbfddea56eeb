import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SectionHeader} from '../../components/SectionHeader';
import {spacing} from '../../styles/theme';

interface YearSectionProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function YearSection({title, note, children}: YearSectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        action={
          note && (
            <AppText variant="label" color="secondary">
              {note}
            </AppText>
          )
        }
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm, marginTop: spacing.sm},
});
