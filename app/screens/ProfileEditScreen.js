import { useState } from 'react';
import { AccountNeeded } from '../components/Account/AccountNeeded';
import { DraftPreview } from '../components/Profile/DraftPreview';
import { ProfileFields } from '../components/Profile/ProfileFields';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { Notice } from '../components/ui/Notice';
import { PillTabs } from '../components/ui/PillTabs';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSession } from '../store/session';
import { t } from '../utils/i18n';

function ProfileForm({ user, navigation }) {
  const [tab, setTab] = useState('edit');
  const { control, save, isSaving, problem } = useProfileForm(user, () => setTab('edit'));
  const tabs = ['edit', 'preview'].map((value) => ({
    value,
    title: t(`profile.form.${value}Tab`),
  }));
  const seePlans = {
    title: t('profile.rows.subscription'),
    onPress: () => navigation.navigate('Paywall', { reason: 'storage' }),
  };

  const header = (
    <>
      <Header title={t('profile.edit')} />
      <PillTabs tabs={tabs} value={tab} onChange={setTab} className="px-4 pb-2" />
    </>
  );
  const footer = (
    <>
      {problem && (
        <Notice
          tone="danger"
          text={problem.message}
          action={problem.type === 'quota' && seePlans}
        />
      )}
      <Button title={t('profile.form.save')} busy={isSaving} onPress={save} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Scroll key={tab}>
        {tab === 'edit' ? (
          <ProfileFields control={control} user={user} />
        ) : (
          <DraftPreview control={control} userId={user.id} />
        )}
      </Scroll>
    </Screen>
  );
}

export function ProfileEditScreen({ navigation }) {
  const user = useSession((session) => session.user);
  if (user) return <ProfileForm user={user} navigation={navigation} />;
  return (
    <Screen header={<Header title={t('profile.edit')} />}>
      <Scroll>
        <AccountNeeded text={t('profile.guest.text')} />
      </Scroll>
    </Screen>
  );
}
