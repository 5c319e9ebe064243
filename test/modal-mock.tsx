import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';
import { Platform } from 'react-native';

/** Adds the `onDismiss` event, which iOS sends once a modal has left the screen. */
export default class Modal extends PresetModal {
  componentDidUpdate(previousProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }
}
