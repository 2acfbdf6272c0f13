import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { CODE_DIGIT_COUNT } from '@/account/fields';
import { describeSignInError, requestCode, setEmailText, signInState } from '@/account/signIn';
import { useApi } from '@/api/client';
import { Sheet } from '@/navigation/Sheet';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/TextField';

import { MemberBenefits } from './MemberBenefits';

export function EmailSheet({ reason }: { reason: string }): ReactNode {
  const api = useApi();
  // A batched update would move the caret of a controlled input.
  const { emailText } = useSnapshot(signInState, { sync: true });
  const request = useMutation({ mutationFn: () => requestCode(api, emailText) });

  function submitEmail(): void {
    if (!request.isPending) request.mutate();
  }

  return (
    <Sheet title="Sign in" subtitle={reason}>
      <TextField
        label="Email"
        placeholder="you@example.com"
        hint={`We’ll email you an ${CODE_DIGIT_COUNT}-digit code. New here? The same code creates your account.`}
        error={request.isError ? describeSignInError(request.error) : undefined}
        value={emailText}
        onChangeText={(text) => {
          setEmailText(text);
          if (request.isError) request.reset();
        }}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      <Button label="Send code" isBusy={request.isPending} onPress={submitEmail} />
      <Card>
        <MemberBenefits />
      </Card>
    </Sheet>
  );
}
