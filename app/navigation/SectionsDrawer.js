import { createDrawerNavigator } from '@react-navigation/drawer';
import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import DrawerMenu from '../components/DrawerMenu';
import { useMosque } from '../hooks/useMosque';
import { selectInterruptedEdit } from '../redux/interruptedEditSlice';
import ActivityLogScreen from '../screens/ActivityLogScreen';
import AutomationScreen from '../screens/AutomationScreen';
import HomeScreen from '../screens/HomeScreen';
import MembersScreen from '../screens/MembersScreen';
import RecordingsScreen from '../screens/RecordingsScreen';
import ScheduleScreen from '../screens/ScheduleScreen';
import SettingsScreen from '../screens/SettingsScreen';

const Drawer = createDrawerNavigator();

const SECTIONS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Recordings', icon: 'headphones', component: RecordingsScreen },
  { name: 'Schedule', icon: 'clock', component: ScheduleScreen },
  { name: 'Automation', icon: 'zap', component: AutomationScreen },
  { name: 'Members', icon: 'users', component: MembersScreen, permission: 'manageUsers' },
  { name: 'ActivityLog', icon: 'list', component: ActivityLogScreen },
  { name: 'Settings', icon: 'settings', component: SettingsScreen },
];

export default function SectionsDrawer({ navigation }) {
  const { colors } = useTheme();
  const { can } = useMosque();
  const sections = SECTIONS.filter(({ permission }) => !permission || can(permission));
  const hasInterruptedEdit = Boolean(useSelector(selectInterruptedEdit));
  useEffect(() => {
    if (hasInterruptedEdit) navigation.navigate('RecordingEditor');
  }, [hasInterruptedEdit, navigation]);

  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} sections={sections} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 288, backgroundColor: colors.background },
      }}
    >
      {sections.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}
