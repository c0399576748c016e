import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Tap } from './Tap';

/** Floats over a list, which leaves room for it with `underButton`. */
export function AddButton({ icon = 'plus', ...props }) {
  return (
    <Tap className="absolute bottom-4 right-4 rounded-[22px] shadow-lg" {...props}>
      <Gradient className="h-[60px] w-[60px] items-center justify-center rounded-[22px]">
        <Icon name={icon} size={28} tone="on-accent" />
      </Gradient>
    </Tap>
  );
}
