import { navigationRef } from '../../navigation/navigationRef';
import { t } from '../../utils/i18n';
import { Card } from '../ui/Card';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { Avatar } from './Avatar';

export const openPerson = ({ id }) => navigationRef.navigate('Person', { userId: id });

/** An avatar beside a name. Without a `person`, `title` and `detail` say what is known. */
export function PersonName({ person, title, detail, size = 52, large }) {
  // A scan's result must leave room for its button and for the camera.
  const maxScale = large ? 1.3 : undefined;
  return (
    <>
      <Avatar person={person} size={size} />
      <View className="flex-1">
        <Text
          variant={large ? 'heading' : 'strong'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxScale}>
          {title ?? person.displayName}
        </Text>
        <Text
          variant="small"
          tone="quiet"
          numberOfLines={large ? 3 : 2}
          maxFontSizeMultiplier={maxScale}>
          {detail ?? t('people.handle', { username: person.username })}
        </Text>
      </View>
    </>
  );
}

/** `end` stands beside the name, and children go below it. */
export function PersonRow({ end, children, onPress, ...name }) {
  const Frame = onPress ? Tap : View;
  return (
    <Card small className="mb-2 gap-2.5">
      <View className="flex-row items-center gap-2">
        <Frame className="flex-1 flex-row items-center gap-3" onPress={onPress}>
          <PersonName {...name} />
        </Frame>
        {end}
      </View>
      {children}
    </Card>
  );
}
