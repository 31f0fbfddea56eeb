import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../navigation/routes';
import {layout} from '../styles/layout';
import {sizes} from '../styles/theme';
import {HeaderTitle} from './HeaderTitle';
import {IconButton} from './IconButton';

interface StackHeaderProps {
  /** A string is drawn as the heading. */
  title?: ReactNode;
  action?: ReactNode;
}

export function StackHeader({title, action}: StackHeaderProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[layout.row, layout.header]}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <HeaderTitle role="heading">{title}</HeaderTitle>
        ) : (
          title
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  action: {minWidth: sizes.touchTarget},
});
