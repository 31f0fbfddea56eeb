import {useEffect} from 'react';
import {Modal} from 'react-native';
import {useAppNavigation} from '../navigation/routes';
import {SheetFrame, type SheetFrameProps} from './SheetFrame';

/** A sheet over the current screen. It is open while it is mounted. */
export function Sheet(props: SheetFrameProps) {
  const navigation = useAppNavigation();

  // A Modal would cover a screen opened by a link, a push or an expired session.
  useEffect(
    () => navigation.addListener('blur', props.onClose),
    [navigation, props.onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={props.title}
      onRequestClose={props.onClose}>
      <SheetFrame {...props} />
    </Modal>
  );
}
