import { KeyboardAvoidingView, Modal } from 'react-native';

/** The layer over the whole screen that a Dialog or a Sheet stands in, clear of the keyboard. */
export default function Overlay({ title, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
