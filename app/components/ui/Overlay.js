import { Modal } from 'react-native';
import { ThemeScope } from '../../theme/ThemeProvider';

/** Covers the whole window while mounted. Android's Back and Escape call `onClose`. */
export function Overlay({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
