import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { useToastHeight } from './toasts';

/** Floats over a list, which leaves room for it with `underButton`. */
export function AddButton({ icon = 'plus', ...props }) {
  const toastHeight = useToastHeight();
  // A toast leaves room for a tab bar whether or not there is one.
  const aboveToast = useContext(BottomTabBarHeightContext) === undefined ? 88 : 28;
  return (
    <Tap
      className="absolute right-4 rounded-[22px] shadow-lg"
      style={{ bottom: toastHeight > 0 ? toastHeight + aboveToast : 16 }}
      {...props}>
      <Gradient className="h-[60px] w-[60px] items-center justify-center rounded-[22px]">
        <Icon name={icon} size={28} tone="on-accent" />
      </Gradient>
    </Tap>
  );
}
