import { AccountNeeded } from '../components/Account/AccountNeeded';
import { PersonActions } from '../components/People/PersonActions';
import { PersonMenuButton } from '../components/People/PersonMenuButton';
import { MetNote } from '../components/People/MetNote';
import { PersonRow } from '../components/People/PersonRow';
import { TieControl } from '../components/People/TieControl';
import { ProfileView } from '../components/Profile/ProfileView';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { QueryStatus } from '../components/ui/QueryStatus';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { usePerson } from '../hooks/usePerson';
import { continueAsGuest, useSession } from '../store/session';
import { t } from '../utils/i18n';

function Gone({ query, profile, standing, met }) {
  if (standing === 'blocked') {
    return (
      <PersonRow person={profile}>
        <TieControl person={profile} />
      </PersonRow>
    );
  }
  return (
    <EmptyState title={t('people.goneTitle')} text={query.error.message}>
      {Boolean(met?.note) && <MetNote met={met} />}
    </EmptyState>
  );
}

function NotLoaded({ shareSlug, query, met }) {
  const status = useSession((session) => session.status);
  if (!shareSlug && status !== 'account') return <AccountNeeded text={t('people.guest')} />;
  if (met) {
    return (
      <EmptyState title={t('scan.kept.title')} text={t('scan.kept.later')}>
        <PersonActions shareSlug={shareSlug} met={met} />
      </EmptyState>
    );
  }
  if (status !== 'welcome' || !query.error) return null;
  const keep = { title: t('people.keepForLater'), onPress: continueAsGuest };
  return <EmptyState title={t('people.keepTitle')} text={t('people.keepText')} action={keep} />;
}

function Found(person) {
  return (
    <>
      <QueryStatus query={person.query} className="" />
      {person.profile ? (
        <ProfileView profile={person.profile}>
          <PersonActions {...person} />
        </ProfileView>
      ) : (
        <NotLoaded {...person} />
      )}
    </>
  );
}

export function PersonScreen({ route }) {
  const person = usePerson(route.params ?? {});
  const { profile, standing, met, gone, query } = person;
  const header = (
    <Header>
      <PersonMenuButton person={gone ? undefined : profile} standing={standing} met={met} />
    </Header>
  );
  return (
    <Screen header={header}>
      <Scroll onRefresh={query.refetch}>
        {gone ? <Gone {...person} /> : <Found {...person} />}
      </Scroll>
    </Screen>
  );
}
