import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useUserData } from '@/preferences/store';

import { MemberBenefits } from './MemberBenefits';
import { SignInOffer } from './SignInOffer';

function openSignIn(): void {
  router.push('/sign-in');
}

/** Invites a visitor to sign in. Data that still has an owner means that a session has expired. */
export function VisitorCard(): ReactNode {
  const hasSessionExpired = useUserData().ownerId !== null;
  if (hasSessionExpired) {
    return (
      <SignInOffer
        title="You’ve been signed out"
        message="Your beaches and changes are still on this phone. Sign in with the same email to sync them and get alerts again."
        onSignIn={openSignIn}
      />
    );
  }
  return (
    <SignInOffer
      title="Take your beaches with you"
      message="Checking conditions never needs an account. Signing in adds:"
      onSignIn={openSignIn}
    >
      <MemberBenefits />
    </SignInOffer>
  );
}
