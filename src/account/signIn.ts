import type { AxiosInstance } from 'axios';
import * as v from 'valibot';
import { proxy } from 'valtio';

import type { Schemas } from '@/api/types';

import { describeError, formatRetryDelay } from './errorMessages';
import { codeSchema, emailSchema } from './fields';
import type { Credentials } from './session';

export type CodeRequest = { requestId: string; email: string; sentAt: number };

type SignInState = { emailText: string; codeRequest: CodeRequest | null };

/** Outlives the sheet, so that closing it while looking for the email does not void the code. */
export const signInState = proxy<SignInState>({ emailText: '', codeRequest: null });

export function setEmailText(emailText: string): void {
  signInState.emailText = emailText;
}

export function discardCodeRequest(): void {
  signInState.codeRequest = null;
}

export async function requestCode(api: AxiosInstance, emailText: string): Promise<void> {
  const request: Schemas['CodeRequest'] = { email: v.parse(emailSchema, emailText) };
  const { data } = await api.post<Schemas['IssuedCode']>('/auth/request-code', request);
  signInState.codeRequest = { requestId: data.requestId, email: request.email, sentAt: Date.now() };
}

export async function verifyCode(
  api: AxiosInstance,
  requestId: string,
  codeText: string,
): Promise<Credentials> {
  const verification: Schemas['CodeVerification'] = { requestId, code: v.parse(codeSchema, codeText) };
  return (await api.post<Schemas['AuthSession']>('/auth/verify', verification)).data;
}

export function resetSignIn(): void {
  setEmailText('');
  discardCodeRequest();
}

export function describeSignInError(error: unknown): string {
  return describeError(error, {
    invalid_request: 'We can’t send email to that address. Check it for typos.',
    mail_unavailable: 'We couldn’t send the email. Check the address, or try again in a few minutes.',
    rate_limited: `Too many attempts. Try again ${formatRetryDelay(error)}.`,
    code_incorrect: 'That code isn’t right. Check the newest email and try again.',
    code_expired: 'That code has expired. Ask for a new one.',
    code_attempts_exhausted: 'Too many wrong tries. Ask for a new code.',
  });
}
