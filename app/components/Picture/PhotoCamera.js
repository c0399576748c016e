import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from '../../device/safeArea';
import { CameraView } from '../../device/scanner';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { openDialog } from '../ui/dialogs';
import { HeaderBar } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

function PhotoCamera({ onShot, onFail, onClose }) {
  const { top, bottom } = useSafeAreaInsets();
  const camera = useRef(null);
  const [facing, setFacing] = useState('back');
  const [state, setState] = useState('starting');

  const closeAnd = (report) => (result) => {
    onClose();
    report(result);
  };
  const cancel = () => closeAnd(onShot)(null);
  const shoot = () => {
    setState('shooting');
    camera.current.takePictureAsync().then(closeAnd(onShot), () => setState('missed'));
  };

  return (
    <Overlay label={t('pictures.camera')} onClose={cancel}>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
        <HeaderBar>
          <IconButton icon="x" label={t('common.close')} onPress={cancel} />
          <Text role="heading" variant="heading" className="flex-1 px-1">
            {t('pictures.camera')}
          </Text>
          <IconButton
            icon="refresh-cw"
            label={t('pictures.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </HeaderBar>
        <View className="flex-1 overflow-hidden bg-black">
          <CameraView
            ref={camera}
            style={StyleSheet.absoluteFill}
            facing={facing}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setState('ready')}
            onMountError={closeAnd(onFail)}
          />
        </View>
        <View className="w-full max-w-column gap-2 self-center p-4">
          {state === 'missed' && <Notice tone="danger" text={t('pictures.problem.no_camera')} />}
          <Button
            icon="camera"
            title={t('pictures.shutter')}
            busy={state === 'starting' || state === 'shooting'}
            onPress={shoot}
          />
        </View>
      </View>
    </Overlay>
  );
}

/** Opens the viewfinder. Resolves to the shot, `{ uri }`, or to null if it is closed. */
export const showViewfinder = () =>
  new Promise((onShot, onFail) => openDialog(PhotoCamera, { onShot, onFail }));
