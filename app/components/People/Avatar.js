import { monogramOfPerson } from '../../../core/profiles/monogram';
import { PictureTile } from '../Profile/PictureTile';
import { Icon } from '../ui/Icon';
import { View } from '../ui/View';

const ROUNDING = 18 / 52;

/** A person's picture or initial, or a figure for a guest. Screen readers skip it. */
export function Avatar({ person, size = 52, rim = 0 }) {
  const radius = size * ROUNDING;
  const shape = { width: size, height: size, borderRadius: radius };
  if (!person) {
    return (
      <View className="items-center justify-center bg-chip" style={shape}>
        <Icon name="user" size={size / 2} />
      </View>
    );
  }
  return (
    <View className={rim ? 'bg-paper' : ''} style={{ padding: rim, borderRadius: radius + rim }}>
      <PictureTile
        path={person.avatarPath}
        imageKey={person.avatarKey}
        monogram={monogramOfPerson(person)}
        letterSize={size * 0.42}
        style={shape}
      />
    </View>
  );
}
