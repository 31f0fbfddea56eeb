import type {PublicUser} from '@bambalina/core/accounts/user';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useUserId} from '../../hooks/useSession';
import {layout} from '../../styles/layout';
import {PersonLink} from './PersonLink';

interface PersonRowProps {
  user: PublicUser;
  action: ReactNode;
}

/** `action` is left out of the viewer's own row. */
export function PersonRow({user, action}: PersonRowProps) {
  const isViewer = useUserId() === user.id;
  return (
    <View style={[layout.listCard, layout.row]}>
      <PersonLink user={user} />
      {!isViewer && action}
    </View>
  );
}
