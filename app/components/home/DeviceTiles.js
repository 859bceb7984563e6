import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../../constants/layout';
import { useDevices, useDeviceSwitch } from '../../hooks/useDevices';
import { useTranslation } from '../../hooks/useTranslation';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Toggle from '../Toggle';

function DeviceTile({ device }) {
  const { colors } = useTheme();
  const { refusalText } = useTranslation();
  const { isOn, isKnown, stateText, isDisabled, isSwitching, error, toggle } = useDeviceSwitch(device);
  const isLit = isKnown && isOn;
  return (
    <Card
      role="switch"
      aria-checked={isOn}
      aria-label={`${device.name}, ${stateText}`}
      testID={`tile-${device.relayChannel}`}
      disabled={isDisabled || isSwitching}
      onPress={toggle}
      style={[
        styles.tile,
        isLit && { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
      ]}
    >
      <Row style={styles.spread}>
        <Icon name={device.isAmplifier ? 'speaker' : 'zap'} tone={isLit ? 'accent' : 'muted'} />
        <Toggle value={isOn} disabled={isDisabled || !isKnown} loading={isSwitching} />
      </Row>
      <View>
        <Text bold>{device.name}</Text>
        <Text variant="caption" tone="muted">
          {stateText}
        </Text>
        {error && (
          <Text role="alert" variant="label" tone="warning">
            {refusalText(error)}
          </Text>
        )}
      </View>
    </Card>
  );
}

export default function DeviceTiles() {
  const devices = useDevices().data ?? [];
  if (devices.length === 0) return null;
  return (
    <View style={styles.grid}>
      {devices.map((device) => (
        <DeviceTile key={device.id} device={device} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: { flexBasis: '40%', flexGrow: 1, gap: SPACE.sm },
  spread: { justifyContent: 'space-between' },
});
