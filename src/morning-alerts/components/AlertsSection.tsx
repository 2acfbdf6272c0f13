import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useIsSessionLoaded, useMember } from '@/account/store';
import { findBeach } from '@/catalog/beaches';
import { useAreAlertsUnavailable } from '@/morning-alerts/hooks/useAreAlertsUnavailable';
import { useUserData } from '@/preferences/store';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';

import { AlertRow } from './AlertRow';
import { DeliveryNotice } from './DeliveryNotice';

const TITLE = 'Morning alerts';
const FOOTER =
  'One notification per beach, at the beach’s local time, on mornings when a window fits your limits.';
const COLLAPSED_ROW_COUNT = 6;

function MemberAlerts(): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const areAlertsUnavailable = useAreAlertsUnavailable();
  const rows = useUserData().savedBeaches.flatMap((alert) => {
    const beach = findBeach(alert.beachId);
    return beach ? [{ beach, alert }] : [];
  });
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <ListSection title={TITLE} footer={FOOTER}>
        {rows.length === 0 && (
          <ListRow
            icon={icons.search}
            title="Find a beach"
            subtitle="Your saved beaches appear here"
            onPress={() => router.navigate('/search')}
          />
        )}
        {visibleRows.map((row) => (
          <AlertRow key={row.beach.id} {...row} areAlertsUnavailable={areAlertsUnavailable} />
        ))}
        {visibleRows.length < rows.length && (
          <ListRow
            title={`Show all ${rows.length} beaches`}
            titleColor="accent"
            accessory={<Icon symbol={icons.chevronDown} size={18} />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListSection>
      <DeliveryNotice hasEnabledAlert={rows.some(({ alert }) => alert.alertEnabled)} />
    </>
  );
}

function VisitorAlerts(): ReactNode {
  const areAlertsUnavailable = useAreAlertsUnavailable();
  return (
    <ListSection title={TITLE} footer={FOOTER}>
      {areAlertsUnavailable ? (
        <ListRow
          icon={icons.bell}
          title="Unavailable"
          subtitle="Seaward can’t send notifications right now"
        />
      ) : (
        <ListRow
          icon={icons.bell}
          title="Get morning alerts"
          subtitle="They come with an account"
          onPress={() => router.push('/sign-in')}
        />
      )}
    </ListSection>
  );
}

/** The Morning alerts section of Settings. */
export function AlertsSection(): ReactNode {
  const isSessionLoaded = useIsSessionLoaded();
  const member = useMember();
  if (!isSessionLoaded) return null;
  return member ? <MemberAlerts /> : <VisitorAlerts />;
}
