import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { accountIcons } from '@/account/icons';
import { useIsOffline } from '@/api/connection';
import { useUnsentChangeCount } from '@/preferences/store';
import { retrySync, syncState } from '@/sync/store';
import { icons, type IconSymbol } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { TextButton } from '@/ui/TextButton';

const SYNCED_ICON: IconSymbol = { ios: 'checkmark.icloud', android: 'cloud_done' };
const SYNCED_CONTENT = 'Beaches, limits and units';

export function SyncStatusRow(): ReactNode {
  const isOffline = useIsOffline();
  const hasUnsentChanges = useUnsentChangeCount() > 0;
  const { outcome } = useSnapshot(syncState);

  if (isOffline) {
    const subtitle = hasUnsentChanges
      ? 'Your changes are kept on this phone and sync once you’re back online'
      : 'Sync resumes once you’re back online';
    return <ListRow icon={icons.offline} title="Offline" titleColor="notice" subtitle={subtitle} />;
  }
  if (outcome === 'failed') {
    return (
      <ListRow
        icon={icons.warning}
        title="Couldn’t sync"
        titleColor="notice"
        subtitle={hasUnsentChanges ? 'Your changes are kept on this phone' : 'We’ll keep trying'}
        accessory={<TextButton label="Retry" aria-label="Retry sync" onPress={retrySync} />}
      />
    );
  }
  if (outcome === null || hasUnsentChanges) {
    return <ListRow icon={accountIcons.sync} title="Syncing…" subtitle={SYNCED_CONTENT} />;
  }
  return <ListRow icon={SYNCED_ICON} title="Synced" subtitle={SYNCED_CONTENT} />;
}
