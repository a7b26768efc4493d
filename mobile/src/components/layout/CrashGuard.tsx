import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';

import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { ScrollPage } from './ScrollPage';

interface CrashGuardProps {
  children: ReactNode;
}

/** Keeps a fault in one screen from closing the whole app. */
export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <ScrollPage title={t('common.appName')}>
            <Notice kind="error" message={t('common.crashed')} />
            <ActionButton
              label={t('common.tryAgain')}
              onPress={() => this.setState({ hasCrashed: false })}
            />
          </ScrollPage>
        )}
      </Translation>
    );
  }
}
