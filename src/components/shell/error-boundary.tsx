import { Component, type ReactNode } from 'react';

import type { Ports } from '../../core/ports';
import { createReport } from '../state/monitoring';
import { ReloadScreen } from './status-screens';

export class ErrorBoundary extends Component<{ ports: Ports; children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    const { monitor, system } = this.props.ports;
    createReport(monitor)('render', error);
    system.hideSplash();
  }

  override render() {
    const { ports, children } = this.props;
    return this.state.crashed ? <ReloadScreen trouble="crash" ports={ports} /> : children;
  }
}
