import Constants from 'expo-constants';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import AccountSettings from '../components/account/AccountSettings';
import LanguageChoice from '../components/account/LanguageChoice';
import MosqueSettings from '../components/account/MosqueSettings';
import ServerDialog from '../components/account/ServerDialog';
import Button from '../components/Button';
import Card from '../components/Card';
import CentralRow from '../components/central/CentralRow';
import Choices from '../components/Choices';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import SoundSettings from '../components/sound/SoundSettings';
import Text from '../components/Text';
import { THEMES } from '../constants/themes';
import { useMosque } from '../hooks/useMosque';
import { useTranslation } from '../hooks/useTranslation';
import { selectIsLiveHere } from '../redux/liveSlice';
import { preferencesChanged } from '../redux/preferencesSlice';
import { selectServerUrl } from '../redux/selectors';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { mosque } = useMosque();
  const theme = useSelector((state) => state.preferences.theme);
  const serverUrl = useSelector(selectServerUrl);
  const isSignedIn = useSelector((state) => Boolean(state.session.token));
  // Each of the controls that this disables would end the broadcast. On a phone, a new language restarts the app.
  const isLiveHere = useSelector(selectIsLiveHere);
  const [isAskingServer, setAskingServer] = useState(false);
  return (
    <Screen testID="settings-screen" title={t('sections.Settings')}>
      {isLiveHere && <Notice tone="info" text={t('settings.lockedWhileLive')} />}
      <Card>
        <LanguageChoice disabled={isLiveHere} />
        <Choices
          testID="theme"
          label={t('settings.theme')}
          options={Object.keys(THEMES).map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(chosen) => dispatch(preferencesChanged({ theme: chosen }))}
        />
      </Card>
      {mosque && <SoundSettings />}
      {mosque && <CentralRow />}
      {mosque && <MosqueSettings disabled={isLiveHere} />}
      {isSignedIn && <AccountSettings disabled={isLiveHere} />}
      <Card title={t('settings.server')}>
        {serverUrl ? <Text selectable>{serverUrl}</Text> : null}
        <Button
          testID="change-server"
          kind="outlined"
          icon="server"
          label={t('settings.changeServer')}
          disabled={isLiveHere}
          onPress={() => setAskingServer(true)}
        />
      </Card>
      <Text variant="caption" tone="muted" center>
        {t('common.appName')} {Constants.expoConfig?.version}
      </Text>
      {isAskingServer && <ServerDialog onClose={() => setAskingServer(false)} />}
    </Screen>
  );
}
