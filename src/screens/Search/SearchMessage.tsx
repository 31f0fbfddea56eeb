import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {ScrollContent} from '../../components/ScrollContent';
import {useLayout} from '../../hooks/useLayout';
import {layout} from '../../styles/layout';

export function SearchMessage(props: EmptyStateProps) {
  const {tabBottomPadding} = useLayout();
  return (
    <ScrollContent
      contentContainerStyle={[
        layout.centered,
        {paddingBottom: tabBottomPadding},
      ]}>
      <EmptyState {...props} />
    </ScrollContent>
  );
}
