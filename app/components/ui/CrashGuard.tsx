import { mdiAlertCircleOutline } from '@mdi/js';
import { t } from 'i18next';
import { Component, type ErrorInfo, type ReactNode } from 'react';
import { log } from '../../utils/log';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

/** An error boundary: one at the root, and one around each screen so that the rest of the app stays usable. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    log.error(error, componentStack);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const action = { label: t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    return (
      <Column grow justify="center">
        <EmptyState icon={mdiAlertCircleOutline} tone="danger" title={t('common.crashed')} hint={t('common.crashedHint')} action={action} />
      </Column>
    );
  }
}
