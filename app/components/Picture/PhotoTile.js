import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { StoredImage } from './StoredImage';

const SMALL = 'h-16 w-16';

export function PhotoTile({ imageKey, className = SMALL, children, ...props }) {
  return (
    <Tap className={`overflow-hidden rounded-control bg-chip ${className}`} {...props}>
      <StoredImage thumb imageKey={imageKey} style={StyleSheet.absoluteFill} />
      {children}
    </Tap>
  );
}

export function AddPhotoTile({ busy, ...props }) {
  const { colors } = useTheme();
  return (
    <Tap
      disabled={busy}
      aria-busy={busy}
      className={`items-center justify-center rounded-control border border-dashed border-control ${SMALL}`}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.quiet} />
      ) : (
        <Icon name="camera" tone="quiet" />
      )}
    </Tap>
  );
}
