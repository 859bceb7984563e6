import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN } from '../constants/layout';
import { useTranslation } from '../hooks/useTranslation';
import { reportError } from '../utils/crashReports';
import Button from './Button';
import { EmptyState } from './States';

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <EmptyState
        role="alert"
        icon="alert-triangle"
        title={t('common.crashTitle')}
        text={t('common.crashText')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** Keeps a fault in a screen from closing the app, and with it a live broadcast. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

const styles = StyleSheet.create({ page: { ...COLUMN, flex: 1, justifyContent: 'center' } });
