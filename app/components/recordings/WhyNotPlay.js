import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { COLUMN, SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import Fact from '../Fact';
import Row from '../Row';

/** Home has the Stop and Acknowledge that clear these. */
const SETTLED_ON_HOME = ['busy', 'unacknowledged_error'];

/** Stays in view under the list, where its coming and going moves no button under a finger. */
export default function WhyNotPlay({ reason, isLiveHere }) {
  const { t, refusalText } = useTranslation();
  const navigation = useNavigation();
  const reasonText = reason === 'not_permitted' ? t('home.mayNotPlay') : reason && refusalText(reason);
  return (
    <Row style={styles.row}>
      <Fact testID="why-not-play">{isLiveHere ? t('library.liveHere') : reasonText}</Fact>
      {!isLiveHere && SETTLED_ON_HOME.includes(reason) && (
        <Button kind="text" label={t('library.openHome')} onPress={() => navigation.navigate('Home')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { ...COLUMN, justifyContent: 'space-between', gap: SPACE.sm } });
