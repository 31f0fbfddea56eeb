import {memo} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppNavigation} from '../../navigation/routes';
import type {DisplayedEntry} from '../../services/displayedEntry';
import {layout} from '../../styles/layout';
import {AppText} from '../AppText';
import {PendingMark} from '../PendingMark';
import {ProductionSummary} from '../ProductionRow';
import {ScoreBadge} from '../ScoreBadge';
import {Touchable} from '../Touchable';
import {ReviewActions} from './ReviewActions';
import {ReviewText} from './ReviewText';

const EXCERPT_LENGTH = 160;

/** An entry in its author's own list: production, date, score and any review. */
export const SeenEntryCard = memo(function SeenEntryCard({
  entry,
}: {
  entry: DisplayedEntry;
}) {
  const {formatDate} = useFormatter();
  const navigation = useAppNavigation();
  const {production, seenOn} = entry;
  return (
    <View role="article" style={layout.listCard}>
      <Touchable
        onPress={() =>
          navigation.push('Production', {productionId: production.id})
        }
        style={layout.row}>
        <ProductionSummary production={production}>
          {seenOn !== null && (
            <AppText variant="caption" color="muted">
              {formatDate(seenOn, 'medium')}
            </AppText>
          )}
        </ProductionSummary>
        {entry.isPending && <PendingMark />}
        <ScoreBadge score={entry.score} />
      </Touchable>
      <ReviewText entry={entry} excerptLength={EXCERPT_LENGTH} />
      <ReviewActions entry={entry} />
    </View>
  );
});
