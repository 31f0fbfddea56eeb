import {View} from 'react-native';
import {layout} from '../styles/layout';
import {AppText} from './AppText';

/** The empty state of one section of a screen. */
export function NoticeCard({message}: {message: string}) {
  return (
    <View style={layout.card}>
      <AppText color="secondary" centered>
        {message}
      </AppText>
    </View>
  );
}
