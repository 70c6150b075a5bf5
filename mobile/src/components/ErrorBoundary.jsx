import { Component } from 'react';
import { View } from 'react-native';
import ErrorState from '@/components/ui/ErrorState';
import { reportCrash } from '@/services/crash-reports';

/** Keeps a fault in one screen from closing the app, and with it the trip that is being shared. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View className="flex-1 bg-white">
        <ErrorState onRetry={() => this.setState({ hasFailed: false })} />
      </View>
    );
  }
}
