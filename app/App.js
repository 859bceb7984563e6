import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import Providers from './components/Providers';
import RootNavigator from './navigation/RootNavigator';
import { startUp } from './utils/startUp';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const [services, setServices] = useState(null);

  useEffect(() => {
    startUp(console.error).then(setServices);
  }, []);

  useEffect(() => {
    if (services) SplashScreen.hide();
  }, [services]);

  return (
    services && (
      <Providers {...services}>
        <StatusBar style="light" />
        <RootNavigator />
      </Providers>
    )
  );
}
