import { View } from 'react-native';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const KINDS = {
  outline: { Face: View, face: 'border border-line bg-card', tone: 'ink' },
  primary: { Face: Gradient, face: '', tone: 'on-accent' },
  plain: { Face: View, face: '', tone: 'quiet' },
};

export function IconButton({ icon, kind = 'outline', count = 0, className = '', ...props }) {
  const { Face, face, tone } = KINDS[kind];
  return (
    <Tap className={`items-center justify-center ${className}`} {...props}>
      <Face className={`h-11 w-11 items-center justify-center rounded-control ${face}`}>
        <Icon name={icon} tone={tone} />
      </Face>
      {count > 0 && (
        <View className="absolute -right-0.5 -top-0.5 min-w-5 items-center rounded-full bg-accent px-1 py-0.5">
          <Text variant="tiny" tone="on-accent" maxFontSizeMultiplier={1.3}>
            {count}
          </Text>
        </View>
      )}
    </Tap>
  );
}
