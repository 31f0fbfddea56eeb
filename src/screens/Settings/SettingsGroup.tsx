import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';

interface SettingsGroupProps {
  title?: string;
  /** Each child is one row. */
  children: ReactNode;
}

export function SettingsGroup({title, children}: SettingsGroupProps) {
  return (
    <View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="label"
          color="secondary"
          bold
          style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[layout.card, styles.card]}>
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {marginBottom: spacing.sm, marginHorizontal: spacing.md},
  card: {paddingVertical: 0},
  divider: {borderTopWidth: 1, borderTopColor: colors.glass},
});
