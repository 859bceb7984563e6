import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../constants/layout';
import { useOnline } from '../hooks/useOnline';
import { useTranslation } from '../hooks/useTranslation';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function OfflineBanner() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row
      role="alert"
      testID="offline-banner"
      gap={SPACE.sm}
      style={[styles.banner, { backgroundColor: colors.warning }]}
    >
      <Icon name="wifi-off" size={18} color={colors.background} />
      <Text variant="label" color={colors.background}>
        {t('common.noConnection')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { justifyContent: 'center', padding: SPACE.sm } });
