import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import CrashBoundary from './components/CrashBoundary';
import Providers from './components/Providers';
import RootNavigator from './navigation/RootNavigator';
import { reportError, startCrashReports } from './utils/crashReports';
import { startUp } from './utils/startUp';

startCrashReports();
SplashScreen.preventAutoHideAsync();
// Once, not at each mount: a live broadcast outlives Android's activity, and its store must too.
const starting = startUp(reportError);

export default function App() {
  const [services, setServices] = useState(null);

  useEffect(() => {
    starting.then(setServices);
  }, []);

  useEffect(() => {
    if (services) SplashScreen.hide();
  }, [services]);

  return (
    services && (
      <Providers {...services}>
        <StatusBar style="light" />
        <CrashBoundary>
          <RootNavigator />
        </CrashBoundary>
      </Providers>
    )
  );
}
