import { HomeScreen } from '../screens/HomeScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useSession } from '../store/session';
import { LaterScreen } from './LaterScreen';
import { createTabs } from './navigators';
import { TabBar } from './TabBar';

const Tab = createTabs();
const OPTIONS = { headerShown: false, freezeOnBlur: true };
const drawTabBar = (props) => <TabBar {...props} />;

/** The bottom of the stack: Welcome until the user has chosen a way in, then the tabs. */
export function MainTabs(props) {
  const isNew = useSession((session) => session.status === 'welcome');
  if (isNew) return <WelcomeScreen {...props} />;
  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={drawTabBar}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Projects" component={LaterScreen} />
      <Tab.Screen name="Calendar" component={LaterScreen} />
      <Tab.Screen name="Events" component={LaterScreen} />
      <Tab.Screen name="Friends" component={LaterScreen} />
    </Tab.Navigator>
  );
}
