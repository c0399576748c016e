import { useState } from 'react';
import { CodeSwitch } from '../components/Profile/CodeSwitch';
import { CameraOff } from '../components/Scan/CameraOff';
import { PasteLinkSheet } from '../components/Scan/PasteLinkSheet';
import { ScanResult } from '../components/Scan/ScanResult';
import { Viewfinder } from '../components/Scan/Viewfinder';
import { Button } from '../components/ui/Button';
import { Chip } from '../components/ui/Chip';
import { openDialog } from '../components/ui/dialogs';
import { HeaderBar } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScrollView, View } from '../components/ui/View';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useScanning } from '../hooks/useScanning';
import { useStash } from '../hooks/useStash';
import { t } from '../utils/i18n';

const OtherWay = (props) => <Button small kind="outline" className="grow" {...props} />;

export function ScanScreen({ navigation }) {
  const { access, ask, fail } = useCameraAccess();
  const scanning = useScanning();
  const { result, asksEveryone } = scanning;
  const [torch, setTorch] = useState(false);
  const metCount = useStash((stash) => stash.list('met').length);
  const isOn = access === 'on';

  const header = (
    <HeaderBar>
      <IconButton icon="x" label={t('common.close')} onPress={navigation.goBack} />
      <CodeSwitch active="Scan" />
      <IconButton
        icon="zap"
        kind={torch ? 'primary' : 'outline'}
        label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
        disabled={!isOn}
        className={isOn ? 'opacity-100' : 'opacity-50'}
        onPress={() => setTorch(!torch)}
      />
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <View className="flex-1 gap-3 px-4 py-1">
        {isOn || access === 'asking' ? (
          <Viewfinder
            isOn={isOn}
            hint={!result}
            torch={torch}
            onCode={scanning.onCameraCode}
            onFail={fail}
          />
        ) : (
          <CameraOff access={access} onRetry={ask} />
        )}
        {/* Keyed, so that each new result starts at the top. */}
        <ScrollView key={result?.code} className="max-h-[64%] grow-0">
          <View className="gap-3">
            {result && <ScanResult result={result} onClose={scanning.clear} />}
            <View className="flex-row flex-wrap gap-2">
              <OtherWay
                icon="image"
                title={t('scan.picture')}
                label={t('scan.pictureLabel')}
                onPress={scanning.takePicture}
              />
              <OtherWay
                icon="link"
                title={t('scan.paste.button')}
                label={t('scan.paste.title')}
                onPress={() => openDialog(PasteLinkSheet, { onLink: scanning.take })}
              />
              <OtherWay
                icon="users"
                title={t('scan.met', { count: metCount })}
                onPress={() => navigation.navigate('Met')}
              />
            </View>
            <View className="-mt-2 items-center">
              <Chip
                role="checkbox"
                icon={asksEveryone ? 'check-square' : 'square'}
                title={t('scan.addEveryone')}
                selected={asksEveryone}
                onPress={() => scanning.setAsksEveryone(!asksEveryone)}
              />
            </View>
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}
