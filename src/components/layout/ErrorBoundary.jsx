import {Component} from 'react';
import i18n from '../../locales/i18n.js';
import EmptyState from '../base/EmptyState.jsx';

/** Replaces a subtree that failed to render. The store and the sync engine keep running. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  handleRecover = () => {
    this.props.onRecover?.();
    this.setState({hasError: false});
  };

  render() {
    return this.state.hasError ? (
      <EmptyState
        icon="alert-circle-outline"
        title={i18n.t('renderFailed.title')}
        message={i18n.t('renderFailed.message')}
        action={{label: i18n.t('goBack'), onPress: this.handleRecover}}
      />
    ) : (
      this.props.children
    );
  }
}
