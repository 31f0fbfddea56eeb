import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {EmptyStateArt, type EmptyStateArtName} from './EmptyStateArt';
import {GhostHeadline} from './GhostHeadline';

export interface EmptyStateProps {
  art: EmptyStateArtName;
  ghost: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

export function EmptyState({art, ghost, message, action}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <GhostHeadline text={ghost} isTucked />
      <EmptyStateArt name={art} />
      <AppText variant="heading" centered style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="primary"
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: sizes.gutter,
  },
  message: {maxWidth: 320, marginVertical: spacing.md},
  action: {minWidth: 200},
});
