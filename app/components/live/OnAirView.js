import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../constants/layout';
import AdhanNotice from './AdhanNotice';
import Message from './Message';
import SoundCard from './SoundCard';
import Stage from './Stage';

/** The Live screen from the tap until the hub has played the last word. */
export default function OnAirView() {
  const live = useSelector((state) => state.live);
  return (
    <View style={styles.view}>
      <Stage live={live} />
      <Message live={live} />
      <AdhanNotice live={live} />
      <SoundCard live={live} />
    </View>
  );
}

// Tighter than other screens, since all of it must fit a 360x640 phone.
const styles = StyleSheet.create({ view: { flexGrow: 1, gap: SPACE.sm, marginVertical: -SPACE.sm } });
