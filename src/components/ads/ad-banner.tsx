import { Component, useEffect, useState, type ComponentType, type ReactNode } from 'react';

import type { AdPlacement } from '../../core/ports';
import { useApp } from '../state/app-context';

class CollapseOnError extends Component<{ children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    return this.state.failed ? null : this.props.children;
  }
}

/** Has no height until an ad has loaded. Give it to a Screen as its trailer. */
export function AdBanner({ placement }: { placement: AdPlacement }) {
  const { ads } = useApp().ports;
  const [ad, setAd] = useState<{ Banner: ComponentType } | null>();
  useEffect(() => {
    const load = async () => setAd(await ads?.show(placement));
    load().catch(() => setAd(null));
  }, [ads, placement]);
  if (!ad) return null;
  return (
    <CollapseOnError>
      <ad.Banner />
    </CollapseOnError>
  );
}
