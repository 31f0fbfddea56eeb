import type {Person} from '@bambalina/core/social/profile';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFollow} from '../../hooks/useToggle';
import {sizes} from '../../styles/theme';
import {Button} from '../Button';

interface FollowButtonProps {
  person: Person;
  /** The screen's main action, rather than one in a list. */
  isPrimary?: boolean;
}

export function FollowButton({person, isPrimary}: FollowButtonProps) {
  const {t} = useTranslation();
  const {isOn, toggle} = useFollow(person);
  const followVariant = isPrimary ? 'primary' : 'selected';
  return (
    <Button
      variant={isOn ? 'glass' : followVariant}
      label={t(isOn ? 'friends.unfollow' : 'friends.follow')}
      accessibilityHint={person.displayName}
      onPress={toggle}
      style={isPrimary ? styles.primary : styles.compact}
    />
  );
}

const styles = StyleSheet.create({
  primary: {minHeight: sizes.button},
  compact: {minWidth: 88, maxWidth: '45%'},
});
