import { useState } from 'react';
import { AccountNeeded } from '../components/Account/AccountNeeded';
import { BareProfileNotice } from '../components/Profile/BareProfileNotice';
import { BrightCode } from '../components/Profile/BrightCode';
import { CodeActions, ReachNote } from '../components/Profile/CodeActions';
import { CodeCard } from '../components/Profile/CodeCard';
import { CodeSwitch } from '../components/Profile/CodeSwitch';
import { PrintCardsSheet } from '../components/Profile/PrintCardsSheet';
import { SaveCardSheet } from '../components/Profile/SaveCardSheet';
import { EmptyState } from '../components/ui/EmptyState';
import { HeaderBar } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { View } from '../components/ui/View';
import { useShareLink } from '../hooks/useShareLink';
import { useSession } from '../store/session';
import { t } from '../utils/i18n';

const OVERLAYS = { bright: BrightCode, save: SaveCardSheet, print: PrintCardsSheet };

function Content({ user, show }) {
  const link = useShareLink();
  if (!user)
    return (
      <AccountNeeded title={t('profile.code.guestTitle')} text={t('profile.code.guestText')} />
    );
  if (!user.shareUrl) {
    const action = { title: t('profile.link.turnOn'), busy: link.isChanging, onPress: link.turnOn };
    return (
      <EmptyState
        title={t('profile.link.offTitle')}
        text={t('profile.link.offText')}
        action={action}
      />
    );
  }
  return (
    <>
      <CodeCard user={user} onEnlarge={() => show('bright')} />
      <BareProfileNotice user={user} />
      <ReachNote isLocal={user.shareUrlIsLocal} />
      <CodeActions link={link} onSaveCard={() => show('save')} onPrint={() => show('print')} />
    </>
  );
}

/** Drawn from the user that the device has kept, so it needs no signal. */
export function MyCodeScreen({ navigation }) {
  const user = useSession((session) => session.user);
  const [shown, show] = useState(null);
  const hasLink = Boolean(user?.shareUrl);
  const Shown = OVERLAYS[shown];
  const header = (
    <HeaderBar>
      <IconButton icon="x" label={t('common.close')} onPress={navigation.goBack} />
      <CodeSwitch active="MyCode" />
      <View className="w-12">
        {hasLink && (
          <IconButton
            icon="sun"
            label={t('profile.code.brighten')}
            onPress={() => show('bright')}
          />
        )}
      </View>
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <Scroll className="gap-3">
        <Content user={user} show={show} />
      </Scroll>
      {hasLink && Shown && <Shown user={user} onClose={() => show(null)} />}
    </Screen>
  );
}
