import {ScrollView} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {layout} from '../styles/layout';
import {EmptyState, type EmptyStateProps} from './EmptyState';

/** An `EmptyState` centred in the whole body of a screen. */
export function EmptyScreen(props: EmptyStateProps) {
  const {tabBottomPadding} = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.centered,
        {paddingBottom: tabBottomPadding},
      ]}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
