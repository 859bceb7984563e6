import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** Children are the buttons that say what to do next. */
export function EmptyState({ icon, title, text, children, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={styles.state} {...props}>
      <View style={[styles.badge, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" center>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} />
    </View>
  );
}

function ErrorState({ error, onRetry }) {
  const { t, refusalText } = useTranslation();
  return (
    <EmptyState role="alert" icon="alert-triangle" title={t('common.couldNotLoad')} text={refusalText(error)}>
      <Button kind="outlined" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Calls `children(data)` once a query has data, even if a later refresh failed. */
export function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACE.xl, paddingHorizontal: SPACE.lg, gap: SPACE.md },
  badge: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
