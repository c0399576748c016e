import { Gradient } from '../ui/Gradient';
import { View } from '../ui/View';

/** The sunset patch with a running stitch that a person's name sits on, wherever it is shown. */
export function StitchedCard({ className = '', children }) {
  return (
    <Gradient name="sunset" className={`items-center ${className}`}>
      <View className="absolute inset-[9px] rounded-card border-2 border-dashed border-paper opacity-60" />
      {children}
    </Gradient>
  );
}
