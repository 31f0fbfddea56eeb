import type {Person} from '@bambalina/core/social/profile';
import {View} from 'react-native';
import {useUserId} from '../../hooks/useSession';
import {layout} from '../../styles/layout';
import {FollowButton} from './FollowButton';
import {PersonLink} from './PersonLink';

export function PersonRow({person}: {person: Person}) {
  const isViewer = useUserId() === person.id;
  return (
    <View style={[layout.listCard, layout.row]}>
      <PersonLink user={person} />
      {!isViewer && <FollowButton person={person} />}
    </View>
  );
}
