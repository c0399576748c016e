import { startProject } from '../actions/projects';
import { BuildStrip } from '../components/Home/BuildStrip';
import { DueNext } from '../components/Home/DueNext';
import { Figures } from '../components/Home/Figures';
import { MascotBubble } from '../components/Home/MascotBubble';
import { NoProjects } from '../components/Project/NoProjects';
import { TabHeader } from '../components/TabHeader';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { SearchLink } from '../components/ui/SearchPill';
import { SectionTitle } from '../components/ui/SectionTitle';
import { View } from '../components/ui/View';
import { useSettled } from '../hooks/useSettled';
import { activeBuilds } from '../store/builds';
import { syncNow } from '../store/sync';
import { t } from '../utils/i18n';

function Dashboard() {
  const builds = useSettled(activeBuilds);
  if (builds.length === 0) return <NoProjects />;
  return (
    <>
      <MascotBubble builds={builds} />
      <Figures builds={builds} />
      <View>
        <SectionTitle
          title={t('home.builds')}
          action={{ icon: 'plus', title: t('project.new'), onPress: startProject }}
        />
        <BuildStrip builds={builds} />
      </View>
      <DueNext builds={builds} />
    </>
  );
}

export function HomeScreen({ navigation }) {
  const header = (
    <TabHeader>
      <SearchLink
        label={t('search.label')}
        title={t('common.search')}
        className="mx-0.5 flex-1"
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="maximize"
        label={t('home.myCode')}
        onPress={() => navigation.navigate('MyCode')}
      />
    </TabHeader>
  );
  return (
    <Screen inTab header={header}>
      <Scroll onRefresh={syncNow} className="gap-1">
        <Dashboard />
      </Scroll>
    </Screen>
  );
}
