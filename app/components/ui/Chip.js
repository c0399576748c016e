import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { View } from './View';

/** With role `radio` or `checkbox` it shows a choice; by default it is a small button. */
export function Chip({ title, icon, iconTone = 'quiet', selected, role = 'button', ...props }) {
  return (
    <Tap
      role={role}
      label={title}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      className="max-w-full justify-center py-1"
      {...props}>
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-control px-3 py-1 ${selected ? 'bg-accent' : 'bg-chip'}`}>
        {icon && <Icon name={icon} size={15} tone={selected ? 'on-accent' : iconTone} />}
        <Text variant="smallStrong" tone={selected ? 'on-accent' : 'ink'} className="shrink">
          {title}
        </Text>
      </View>
    </Tap>
  );
}
