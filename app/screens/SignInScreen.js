import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import LanguageChoice from '../components/account/LanguageChoice';
import ServerDialog from '../components/account/ServerDialog';
import SignInForm from '../components/account/SignInForm';
import Button from '../components/Button';
import Card from '../components/Card';
import Logo from '../components/Logo';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import Text from '../components/Text';
import { SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { selectServerUrl } from '../redux/selectors';
import { addressProblem } from '../utils/serverAddress';

function ServerNeeded({ problem }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <Card title={t('settings.server')}>
      <Text>{t('settings.serverHelp')}</Text>
      {problem === 'insecure_server' && <Notice error={problem} />}
      <Button testID="set-server" label={t('settings.enterServer')} onPress={() => setAsking(true)} />
      {isAsking && <ServerDialog onClose={() => setAsking(false)} />}
    </Card>
  );
}

export default function SignInScreen({ navigation }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const problem = addressProblem(useSelector(selectServerUrl));
  const openSettings = () => navigation.navigate('Settings');
  return (
    <Screen
      isFirst
      testID="sign-in-screen"
      title={t('common.appName')}
      action={{
        icon: 'settings',
        label: t('sections.Settings'),
        onPress: openSettings,
        testID: 'open-settings',
      }}
    >
      <View style={styles.welcome}>
        <Logo size={96} color={colors.primary} />
        <Text tone="muted" center>
          {t('account.tagline')}
        </Text>
      </View>
      {problem ? <ServerNeeded problem={problem} /> : <SignInForm />}
      <View style={styles.spacer} />
      <LanguageChoice hideLabel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.sm },
  spacer: { flex: 1 },
});
