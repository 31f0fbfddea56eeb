import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {sizes, spacing} from '../styles/theme';

/** The scrolling column of a pushed screen, centred on tablets. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) {
  const {bottomPadding} = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottomPadding},
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.columnMaxWidth,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
});
