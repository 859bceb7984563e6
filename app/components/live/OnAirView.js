import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../constants/layout';
import { useLiveOutputs } from '../../hooks/useLiveSession';
import AdhanNotice from './AdhanNotice';
import Message from './Message';
import SoundCard from './SoundCard';
import Stage from './Stage';

/** The Live screen from the tap until the hub has played the last word. */
export default function OnAirView() {
  const snapshot = useSelector((state) => state.live);
  const live = { ...snapshot, ...useLiveOutputs(snapshot) };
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
