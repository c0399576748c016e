import { Text } from './Text';
import { View } from './View';

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {Boolean(label) && (
        <Text variant="label" tone="quiet">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

export const fieldBox = (error, isFixed) =>
  `min-h-[52px] rounded-control border-thick px-3.5 ${isFixed ? 'bg-chip' : 'bg-card'} ${error ? 'border-danger' : 'border-line'}`;
