import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { signInState } from '@/account/signIn';
import { useIsSessionLoaded, useMember } from '@/account/store';

import { CodeSheet } from './CodeSheet';
import { EmailSheet } from './EmailSheet';
import { FirstNameSheet } from './FirstNameSheet';

type SignInGateProps = {
  /** Why the user is asked to sign in, shown under the title. */
  reason: string;
  children: ReactNode;
};

/** The content of a sheet for members. A visitor signs in within the same sheet, and then sees `children`. */
export function SignInGate({ reason, children }: SignInGateProps): ReactNode {
  const isSessionLoaded = useIsSessionLoaded();
  const member = useMember();
  const { codeRequest } = useSnapshot(signInState);

  if (!isSessionLoaded) return null;
  if (member) return member.firstName === null ? <FirstNameSheet /> : children;
  if (codeRequest) return <CodeSheet key={codeRequest.requestId} codeRequest={codeRequest} />;
  return <EmailSheet reason={reason} />;
}
