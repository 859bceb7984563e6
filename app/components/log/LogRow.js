import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { formatClock } from '../../utils/format';
import Card from '../Card';
import CallLink from '../central/CallLink';
import Fact from '../Fact';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import UserText from '../UserText';
import { describeEntry } from './wording';

/** `day` is the heading of the first entry of each day. */
function LogRow({ entry, day, timezone }) {
  const { colors } = useTheme();
  const translator = useTranslation();
  const { hasFailed, icon, action, who, result, subject, details, link, loss, remark } = describeEntry(
    translator,
    entry,
  );
  const { audience, broadcastId, centreName, note, output } = entry.facts ?? {};
  const opensCall =
    audience > 0 && (entry.action === 'play' ? !output : entry.action === 'live_start' && !note);
  return (
    <View style={styles.day}>
      {day && (
        <Text role="heading" aria-level={2} variant="label" tone="accent">
          {day}
        </Text>
      )}
      <Card testID={`log-${entry.action}`} style={styles.card}>
        <View
          style={[
            styles.badge,
            { backgroundColor: hasFailed ? colors.warningContainer : colors.surfaceVariant },
          ]}
        >
          <Icon name={icon} size={20} tone={hasFailed ? 'warning' : 'accent'} />
        </View>
        <View style={styles.words}>
          <Row style={styles.line}>
            <Text bold style={styles.words}>
              {action}
            </Text>
            <Text testID="time" variant="label" tone="muted">
              {formatClock(entry.at, timezone)}
            </Text>
          </Row>
          {subject ? <UserText>{subject}</UserText> : null}
          {details ? <Text tone="muted">{details}</Text> : null}
          {link ? <Text tone="muted">{link}</Text> : null}
          {loss ? <Text tone="warning">{loss}</Text> : null}
          {remark ? <Text tone={hasFailed ? 'warning' : 'plain'}>{remark}</Text> : null}
          <Row style={styles.line}>
            <Fact icon={entry.userId || centreName ? 'user' : 'clock'}>{who}</Fact>
            <View>
              <Fact icon={hasFailed ? 'alert-triangle' : 'check'} tone={hasFailed ? 'warning' : 'success'}>
                {result}
              </Fact>
            </View>
          </Row>
          {opensCall && <CallLink broadcastId={broadcastId} style={styles.call} />}
        </View>
      </Card>
    </View>
  );
}

export default memo(LogRow);

const styles = StyleSheet.create({
  day: { gap: SPACE.sm },
  card: { flexDirection: 'row', padding: SPACE.md },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  call: { marginTop: SPACE.sm },
  words: { flex: 1 },
  line: { alignItems: 'flex-start', justifyContent: 'space-between' },
});
