import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import BackgroundWork from '../components/BackgroundWork';
import { useApi } from '../hooks/useApi';
import { MosqueContext, useMosques } from '../hooks/useMosque';
import { useTranslation } from '../hooks/useTranslation';
import AudienceScreen from '../screens/AudienceScreen';
import CallScreen from '../screens/CallScreen';
import CentralScreen from '../screens/CentralScreen';
import DeviceEditorScreen from '../screens/DeviceEditorScreen';
import LiveScreen from '../screens/LiveScreen';
import MosquePickerScreen from '../screens/MosquePickerScreen';
import RecordingEditorScreen from '../screens/RecordingEditorScreen';
import ResetPasswordScreen from '../screens/ResetPasswordScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import { LINKING } from './linking';
import SectionsDrawer from './SectionsDrawer';

const Stack = createStackNavigator();

const ROUTES = {
  signedOut: { SignIn: SignInScreen, ResetPassword: ResetPasswordScreen, Settings: SettingsScreen },
  choosing: { MosquePicker: MosquePickerScreen, Settings: SettingsScreen },
  inMosque: {
    Sections: SectionsDrawer,
    Live: LiveScreen,
    RecordingEditor: RecordingEditorScreen,
    DeviceEditor: DeviceEditorScreen,
    Central: CentralScreen,
    Audience: AudienceScreen,
    Call: CallScreen,
  },
};

// Without `flex`, a browser scrolls the whole page and takes the header with it.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export default function RootNavigator() {
  const { dark, colors } = useTheme();
  const { t, isRTL } = useTranslation();
  const isSignedIn = Boolean(useApi()?.token);
  const mosqueId = useSelector((state) => state.session.mosqueId);
  const mosques = useMosques().data;
  const mosque = (isSignedIn && mosques?.find(({ id }) => id === mosqueId)) || null;
  const signedInStage = mosque ? 'inMosque' : 'choosing';
  const stage = isSignedIn ? signedInStage : 'signedOut';

  return (
    <MosqueContext.Provider value={mosque}>
      <BackgroundWork />
      <NavigationContainer
        // No screen, and nothing typed into one, outlives its account or its mosque.
        key={mosque?.id ?? stage}
        linking={LINKING}
        direction={isRTL ? 'rtl' : 'ltr'}
        theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {Object.entries(ROUTES[stage]).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </MosqueContext.Provider>
  );
}
