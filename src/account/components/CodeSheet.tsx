import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { CODE_DIGIT_COUNT, codeSchema } from '@/account/fields';
import { useSecondsUntil } from '@/account/hooks/useSecondsUntil';
import { startSession } from '@/account/session';
import {
  type CodeRequest,
  describeSignInError,
  discardCodeRequest,
  requestCode,
  resetSignIn,
  verifyCode,
} from '@/account/signIn';
import { useApi } from '@/api/client';
import { Sheet } from '@/navigation/Sheet';
import { useServices } from '@/platform/services';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { TextField } from '@/ui/TextField';
import { spacing } from '@/ui/theme';

const RESEND_DELAY_MS = 30_000;

export function CodeSheet({ codeRequest }: { codeRequest: CodeRequest }): ReactNode {
  const api = useApi();
  const { apiUrl } = useServices();
  const [codeText, setCodeText] = useState('');
  const secondsUntilResend = useSecondsUntil(codeRequest.sentAt + RESEND_DELAY_MS);
  const resend = useMutation({ mutationFn: () => requestCode(api, codeRequest.email) });
  const verification = useMutation({
    mutationFn: (text: string) => verifyCode(api, codeRequest.requestId, text),
    onSuccess(credentials) {
      startSession(apiUrl, credentials);
      resetSignIn();
    },
  });

  function submitCode(text: string): void {
    if (!verification.isPending) verification.mutate(text);
  }

  function handleChangeText(text: string): void {
    setCodeText(text);
    if (v.is(codeSchema, text)) submitCode(text);
    else if (verification.isError) verification.reset();
  }

  return (
    <Sheet title="Check your email" subtitle={`Code sent to ${codeRequest.email}`}>
      <TextField
        label="Code"
        placeholder={'–'.repeat(CODE_DIGIT_COUNT)}
        hint={`${CODE_DIGIT_COUNT} digits. It works once, within 10 minutes.`}
        error={verification.isError ? describeSignInError(verification.error) : undefined}
        value={codeText}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitCode(codeText)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.5}
        style={styles.codeInput}
      />
      <Button label="Sign in" isBusy={verification.isPending} onPress={() => submitCode(codeText)} />
      <Row isSpread style={styles.alternatives}>
        <TextButton
          label={secondsUntilResend > 0 ? `Resend in ${secondsUntilResend} s` : 'Resend code'}
          disabled={secondsUntilResend > 0 || resend.isPending}
          onPress={() => resend.mutate()}
        />
        <TextButton label="Change email" onPress={discardCodeRequest} />
      </Row>
      {resend.isError && (
        <Text role="alert" color="severe">
          {describeSignInError(resend.error)}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontSize: 28,
    fontWeight: '600',
    letterSpacing: 4,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  alternatives: { rowGap: spacing.xl, padding: spacing.xs },
});
