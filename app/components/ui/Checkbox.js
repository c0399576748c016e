import { Icon } from './Icon';
import { Tap } from './Tap';
import { View } from './View';

export function Checkbox({ checked, disabled, ...props }) {
  const box = checked ? 'border-accent bg-accent' : 'border-control';
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      className="items-center justify-center pl-1"
      {...props}>
      <View
        className={`h-[26px] w-[26px] items-center justify-center rounded-[9px] border-2 ${box} ${disabled ? 'opacity-40' : 'opacity-100'}`}>
        {checked && <Icon name="check" size={17} tone="on-accent" />}
      </View>
    </Tap>
  );
}
