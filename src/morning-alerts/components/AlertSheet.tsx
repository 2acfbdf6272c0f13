import { type ReactNode, useState } from 'react';

import { MemberBenefits } from '@/account/components/MemberBenefits';
import { SignInGate } from '@/account/components/SignInGate';
import { SignInOffer } from '@/account/components/SignInOffer';
import { useIsSessionLoaded, useMember } from '@/account/store';
import type { Beach } from '@/catalog/beaches';
import { useAlert } from '@/morning-alerts/hooks/useAlert';
import { Sheet } from '@/navigation/Sheet';
import { OfflineBanner } from '@/readings/OfflineBanner';

import { AlertControls } from './AlertControls';
import { DeliveryNotice } from './DeliveryNotice';
import { PreviewCard } from './PreviewCard';

/** One beach's alert, with a preview of the next morning. A visitor signs in within the sheet. */
export function AlertSheet({ beach }: { beach: Beach }): ReactNode {
  const [hasStartedSignIn, setHasStartedSignIn] = useState(false);
  const isSessionLoaded = useIsSessionLoaded();
  const isMember = useMember() !== null;
  const { alert } = useAlert(beach.id);
  const sheet = (
    <Sheet title="Morning alert" subtitle={beach.name}>
      <OfflineBanner />
      {isMember && <AlertControls beach={beach} />}
      <DeliveryNotice hasEnabledAlert={isMember && alert.alertEnabled} />
      {!isMember && isSessionLoaded && (
        <SignInOffer
          title="Wake up to your window"
          message="Alerts need an account. Signing in adds:"
          onSignIn={() => setHasStartedSignIn(true)}
        >
          <MemberBenefits />
        </SignInOffer>
      )}
      <PreviewCard beach={beach} alertLocalTime={alert.alertLocalTime} />
    </Sheet>
  );
  return hasStartedSignIn ? <SignInGate reason="To get morning alerts">{sheet}</SignInGate> : sheet;
}
