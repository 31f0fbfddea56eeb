import {getExcerpt} from '@bambalina/core/social/excerpt';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DisplayedEntry} from '../../services/displayedEntry';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {SpoilerCover} from './SpoilerCover';

interface ReviewTextProps {
  entry: Pick<DisplayedEntry, 'id' | 'reviewText' | 'hasSpoilers' | 'hidden'>;
  /** Longer text is cut, with a button that shows the rest. */
  excerptLength?: number;
}

/** Draws nothing for an entry without text. */
export function ReviewText({entry, excerptLength = Infinity}: ReviewTextProps) {
  const {t} = useTranslation();
  // Ids rather than flags, because a recycled row keeps this state.
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const {id, reviewText, hasSpoilers, hidden} = entry;
  if (reviewText === null) {
    return null;
  }
  const isCovered = hasSpoilers && revealedId !== id;
  const text =
    expandedId === id ? reviewText : getExcerpt(reviewText, excerptLength);
  return (
    <View style={styles.container}>
      {hidden && <HiddenNotice />}
      {isCovered ? (
        <SpoilerCover onReveal={() => setRevealedId(id)} />
      ) : (
        <AppText color="secondary">{text}</AppText>
      )}
      {!isCovered && text !== reviewText && (
        <Button
          variant="link"
          label={t('reviews.readMore')}
          onPress={() => setExpandedId(id)}
          style={styles.readMore}
        />
      )}
    </View>
  );
}

function HiddenNotice() {
  const {t} = useTranslation();
  return (
    <View style={[layout.row, styles.notice]}>
      <Icon name="eye-off-outline" size={16} color="warning" />
      <AppText variant="caption" color="warning" style={layout.fill}>
        {t('reviews.hiddenNotice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginTop: spacing.sm},
  notice: {marginBottom: spacing.xs},
  readMore: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
