import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

function summaryOf(t, { centre, followerCount }) {
  if (centre) return t('central.follows', { centre: centre.name });
  return followerCount > 0 ? t('central.centreOf', { count: followerCount }) : t('central.notLinked');
}

export default function CentralRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mosque } = useMosque();
  return (
    <Card testID="open-central" onPress={() => navigation.navigate('Central')} style={styles.row}>
      <Icon name="share-2" tone="accent" />
      <View style={styles.words}>
        <Text bold>{t('central.title')}</Text>
        <Text variant="caption" tone="muted">
          {summaryOf(t, mosque)}
        </Text>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });
