import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountSection } from '@/account/components/AccountSection';
import { AlertsSection } from '@/morning-alerts/components/AlertsSection';
import { LimitsRow } from '@/morning-alerts/components/LimitsRow';
import { NON_SAFETY_NOTICE } from '@/readings/ReadingsFooter';
import { SyncStatusRow } from '@/sync/components/SyncStatusRow';
import { icons, type IconSymbol } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { Screen } from '@/ui/Screen';
import { TabPage } from '@/ui/TabPage';

import { UnitsSection } from './UnitsSection';

const CREDITS_ICON: IconSymbol = { ios: 'text.book.closed', android: 'menu_book' };

export function SettingsScreen(): ReactNode {
  return (
    <TabPage title="Settings">
      <Screen>
        <AccountSection syncStatusRow={<SyncStatusRow />} />
        <ListSection title="Planning">
          <LimitsRow />
        </ListSection>
        <AlertsSection />
        <UnitsSection />
        <ListSection title="About" footer={NON_SAFETY_NOTICE}>
          <ListRow icon={CREDITS_ICON} title="Data credits" onPress={() => router.push('/credits')} />
          <ListRow icon={icons.info} title="About and privacy" onPress={() => router.push('/about')} />
        </ListSection>
      </Screen>
    </TabPage>
  );
}
