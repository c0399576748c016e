import { useWindowDimensions } from 'react-native';
import { View } from '../ui/View';

const SHEET_MARGINS = 40;
const SHARE_OF_HEIGHT = 0.46;

/** Shows artwork of a fixed size shrunk to fit a sheet. `ref` is the full-size view, to snapshot. */
export function Easel({ ref, width, height, children }) {
  const screen = useWindowDimensions();
  const scale = Math.min(
    1,
    (screen.width - SHEET_MARGINS) / width,
    (screen.height * SHARE_OF_HEIGHT) / height
  );
  return (
    <View
      className="items-center justify-center self-center overflow-hidden rounded-control border border-line"
      style={{ width: width * scale, height: height * scale }}>
      <View style={{ width, height, transform: `scale(${scale})` }}>
        {/* Android would otherwise flatten this view away. */}
        <View ref={ref} collapsable={false} style={{ width, height }}>
          {children}
        </View>
      </View>
    </View>
  );
}
