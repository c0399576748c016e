import { Component } from 'react';
import { t } from '../../utils/i18n';
import { EmptyState } from './EmptyState';
import { View } from './View';

/** Shows a way out, instead of a blank app, when a screen throws. */
export class CrashNet extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const restart = () => this.setState({ crashed: false });
    return (
      <View className="flex-1 justify-center">
        <EmptyState
          title={t('common.crash.title')}
          text={t('common.crash.text')}
          action={{ title: t('common.crash.action'), onPress: restart }}
        />
      </View>
    );
  }
}
