import {memo} from 'react';
import {View} from 'react-native';
import type {DisplayedEntry} from '../../services/displayedEntry';
import {layout} from '../../styles/layout';
import {EntryByline} from './EntryByline';
import {ReviewActions} from './ReviewActions';
import {ReviewText} from './ReviewText';

interface ReviewCardProps {
  entry: DisplayedEntry;
  excerptLength?: number;
}

export const ReviewCard = memo(function ReviewCard({
  entry,
  excerptLength,
}: ReviewCardProps) {
  return (
    <View role="article" style={layout.listCard}>
      <EntryByline entry={entry} />
      <ReviewText entry={entry} excerptLength={excerptLength} />
      <ReviewActions entry={entry} />
    </View>
  );
});
