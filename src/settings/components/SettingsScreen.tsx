import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountSection } from '@/account/components/AccountSection';
import { AlertsSection } from '@/morning-alerts/components/AlertsSection';
import { formatLimits } from '@/planner/limitText';
import { useUserData } from '@/preferences/store';
import { NON_SAFETY_NOTICE } from '@/readings/ReadingsFooter';
import { SyncStatusRow } from '@/sync/components/SyncStatusRow';
import { icons, type IconSymbol } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { Screen } from '@/ui/Screen';
import { TabPage } from '@/ui/TabPage';

import { UnitsSection } from './UnitsSection';

const LIMITS_ICON: IconSymbol = { ios: 'slider.horizontal.3', android: 'tune' };
const CREDITS_ICON: IconSymbol = { ios: 'text.book.closed', android: 'menu_book' };

export function SettingsScreen(): ReactNode {
  const { limits, units } = useUserData();
  return (
    <TabPage title="Settings">
      <Screen>
        <AccountSection syncStatusRow={<SyncStatusRow />} />
        <ListSection title="Planning">
          <ListRow
            icon={LIMITS_ICON}
            title="Your limits"
            subtitle={formatLimits(limits, units)}
            onPress={() => router.push('/limits')}
          />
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
