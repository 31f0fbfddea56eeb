import {Modal} from 'react-native';
import {SheetFrame, type SheetFrameProps} from './SheetFrame';

/** A sheet over the current screen. It is open while it is mounted. */
export function Sheet(props: SheetFrameProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}>
      <SheetFrame {...props} />
    </Modal>
  );
}
