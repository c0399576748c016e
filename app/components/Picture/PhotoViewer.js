import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from '../../device/safeArea';
import { t } from '../../utils/i18n';
import { HeaderBar } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { StoredImage } from './StoredImage';
import { Zoom } from './Zoom';

/** One of `imageKeys` at full screen, open while mounted. Children go beneath the picture. */
export function PhotoViewer({ label, imageKeys, index, onMove, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const total = imageKeys.length;
  const step = (by) => () => onMove((index + by + total) % total);

  return (
    <Overlay label={label} onClose={onClose}>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
        <HeaderBar>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          <Text variant="strong" aria-live="polite" className="flex-1 px-1">
            {total > 1 ? t('pictures.position', { number: index + 1, total }) : label}
          </Text>
          {total > 1 && (
            <>
              <IconButton icon="chevron-left" label={t('pictures.previous')} onPress={step(-1)} />
              <IconButton icon="chevron-right" label={t('pictures.next')} onPress={step(1)} />
            </>
          )}
        </HeaderBar>
        <View className="flex-1 overflow-hidden bg-black">
          <Zoom key={imageKeys[index]}>
            <StoredImage
              imageKey={imageKeys[index]}
              label={t('pictures.one', { label, number: index + 1 })}
              fit="contain"
              style={StyleSheet.absoluteFill}
            />
          </Zoom>
        </View>
        {Boolean(children) && (
          <View className="w-full max-w-column gap-3 self-center p-4">{children}</View>
        )}
      </View>
    </Overlay>
  );
}
