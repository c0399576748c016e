import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../screens/CalendarScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { FriendsScreen } from '../screens/FriendsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useSession } from '../store/session';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const OPTIONS = { headerShown: false, freezeOnBlur: true };
const drawTabBar = (props) => <TabBar {...props} />;

/** The bottom of the stack: Welcome until the user has chosen a way in, then the tabs. */
export function MainTabs(props) {
  const isNew = useSession((session) => session.status === 'welcome');
  if (isNew) return <WelcomeScreen {...props} />;
  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={drawTabBar}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Projects" getComponent={() => ProjectsScreen} />
      <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tab.Screen name="Events" getComponent={() => EventsScreen} />
      <Tab.Screen name="Friends" getComponent={() => FriendsScreen} />
    </Tab.Navigator>
  );
}
