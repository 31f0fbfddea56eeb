import type {ReactNode} from 'react';
import {View} from 'react-native';
import {layout} from '../styles/layout';
import {AppText} from './AppText';
import {NotificationBell} from './NotificationBell';

interface TabHeaderProps {
  /** A string is drawn as the heading. */
  title: ReactNode;
  action?: ReactNode;
}

export function TabHeader({title, action}: TabHeaderProps) {
  return (
    <View style={[layout.row, layout.header]}>
      <View style={layout.fill}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {action}
      <NotificationBell />
    </View>
  );
}
