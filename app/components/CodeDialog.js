import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { share, SHARING } from '../utils/share';
import Button from './Button';
import Dialog from './Dialog';
import Fact from './Fact';
import Notice from './Notice';
import Text from './Text';

/** Shows a code that was just made, and shares it inside `message`. */
export default function CodeDialog({ title, code, help, expiresText, message, onClose }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const sharing = useMutation({ mutationFn: async () => share(message) });
  return (
    // The server keeps only the code's hash, so a stray tap must not close this.
    <Dialog visible title={title} dismissable={false} onDismiss={onClose}>
      <View style={[styles.plate, { backgroundColor: colors.surfaceVariant }]}>
        <Text testID="code" selectable variant="title" tone="accent" center style={styles.code}>
          {code}
        </Text>
      </View>
      <Text>{help}</Text>
      <Fact icon="clock">{expiresText}</Fact>
      {sharing.isSuccess && SHARING.done && <Notice tone="success" text={t(SHARING.done)} />}
      {sharing.isError && <Notice text={t('sharing.failed')} />}
      <Button testID="share-code" icon={SHARING.icon} label={t(SHARING.label)} onPress={sharing.mutate} />
      <Button testID="dialog-cancel" kind="text" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  plate: { padding: SPACE.lg, borderRadius: RADIUS.control },
  code: { writingDirection: 'ltr', letterSpacing: 4 },
});
