import { Modal, Platform } from 'react-native';

// The preset's mock never reports the end of the exit transition, which iOS does.
Modal.prototype.componentDidUpdate = function (previousProps) {
  if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) this.props.onDismiss?.();
};
