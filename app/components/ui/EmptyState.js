import { Button } from './Button';
import { Mascot } from './Mascot';
import { Text } from './Text';
import { View } from './View';

/** `action` takes a Button's props. Children are further things to do. */
export function EmptyState({ title, text, mood = 'curious', small, action, children }) {
  return (
    <View className={`items-center gap-2 px-4 ${small ? 'py-3' : 'py-8'}`}>
      {small ? (
        <Mascot mood={mood} size={56} />
      ) : (
        <View className="mb-2 rounded-full bg-soft p-5">
          <Mascot mood={mood} size={104} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      {Boolean(text) && (
        <Text tone="quiet" className="max-w-80 text-center">
          {text}
        </Text>
      )}
      <View className="mt-3 w-full max-w-80 gap-2">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
