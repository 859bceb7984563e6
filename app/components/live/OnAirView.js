import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACE } from '../../constants/layout';
import { useLiveAdhan } from '../../hooks/useLiveAdhan';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { warningsOf } from '../../utils/live/wording';
import Notice from '../Notice';
import Text from '../Text';
import AdhanNotice from './AdhanNotice';
import Medallion from './Medallion';
import SoundCard from './SoundCard';

const TALL_SCREEN = 760;

/** The Live screen from the tap until the hub has played the last word. */
export default function OnAirView() {
  const translator = useTranslation();
  const { mosque } = useMosque();
  const adhan = useLiveAdhan();
  const { height } = useWindowDimensions();
  const { phase, mode, onAirAtMs, status } = useSelector((state) => state.live);
  const isOnAir = phase === 'onAir';
  const warnings = isOnAir ? warningsOf(translator, status) : [];
  const isUnheard = isOnAir && (status.link === 'stalled' || status.warning === 'silence');
  // Warnings come and go, so they do not resize it.
  const medallionSize = height >= TALL_SCREEN && !adhan ? 288 : 208;

  return (
    <>
      {warnings.map(({ key, text }) => (
        <Notice key={key} testID={`live-warning-${key}`} text={text} />
      ))}
      <View style={styles.stage}>
        <Medallion phase={phase} onAirAtMs={onAirAtMs} size={medallionSize} />
        <Text tone="muted" center>
          {translator.t(`live.hints.${isUnheard ? 'unheard' : phase}`, { mosque: mosque.name })}
        </Text>
      </View>
      {adhan && <AdhanNotice adhan={adhan} />}
      <SoundCard
        mode={mode}
        link={isOnAir ? status.link : 'unknown'}
        isClipping={status.warning === 'clipping'}
      />
    </>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm } });
