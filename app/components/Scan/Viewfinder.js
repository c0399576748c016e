import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CameraView, QR_ONLY, useScreenKeptOn } from '../../device/scanner';
import { t } from '../../utils/i18n';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

const CORNERS = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

function LiveCamera({ torch, onCode, onFail }) {
  useScreenKeptOn();
  return (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={onCode}
      onMountError={onFail}
    />
  );
}

export function Viewfinder({ isOn, hint, ...camera }) {
  // A screen on top leaves this one mounted, and the camera would run on behind it.
  const isFocused = useIsFocused();
  return (
    <View className="min-h-32 flex-1 items-center justify-center overflow-hidden rounded-panel bg-black">
      {isOn && isFocused && <LiveCamera {...camera} />}
      <View className="aspect-square h-3/5 max-h-56">
        {CORNERS.map((corner) => (
          <View key={corner} className={`absolute h-1/4 w-1/4 border-accent ${corner}`} />
        ))}
      </View>
      {hint && (
        <View className="absolute bottom-2 mx-2 rounded-control bg-black px-3.5 py-2">
          <Text
            variant="smallStrong"
            tone="paper"
            maxFontSizeMultiplier={1.2}
            className="text-center">
            {t('scan.hint')}
          </Text>
        </View>
      )}
    </View>
  );
}
