import { randomInt } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MS,
  EMAIL_CODE_RESEND_INTERVAL_MS,
  type CallableRequestOf,
  type CallableResponseOf,
} from '@domain/callables';
import { DAY_MS } from '@domain/units';

import type { Caller } from '../caller';
import { createError } from '../errors';
import type { Backend } from '../services';
import { getEmailCodeReference, hashCode, type EmailCodeDocument } from './emailCodeDocument';
import { renderCodeEmail } from './renderCodeEmail';
import { throttleCaller } from './throttleCaller';

const MAX_SENDS_PER_DAY = 10;

function generateCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

/** Replaces the address's code with `code`, or throws if the address is throttled. */
async function storeCode(backend: Backend, email: string, code: string): Promise<void> {
  const reference = getEmailCodeReference(backend, email);
  await backend.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as EmailCodeDocument | undefined;
    const now = Date.now();
    const sendTimes = stored?.sendTimes.filter((time) => time > now - DAY_MS) ?? [];
    if (sendTimes.length >= MAX_SENDS_PER_DAY) {
      throw createError('daily-code-limit', `An address gets ${MAX_SENDS_PER_DAY} codes a day.`, {
        retryAfterMs: Math.min(...sendTimes) + DAY_MS - now,
      });
    }
    if (stored && now < stored.nextSendAt) {
      throw createError('resend-too-soon', 'An address gets one code a minute.', {
        retryAfterMs: stored.nextSendAt - now,
      });
    }
    transaction.set(reference, {
      codeHash: hashCode(backend, email, code),
      codeExpiresAt: now + EMAIL_CODE_LIFETIME_MS,
      failedAttemptCount: 0,
      nextSendAt: now + EMAIL_CODE_RESEND_INTERVAL_MS,
      sendTimes: [...sendTimes, now],
      deleteAt: Timestamp.fromMillis(now + DAY_MS),
    } satisfies EmailCodeDocument);
  });
}

/** Never looks the address up in Auth, so the response cannot reveal whether it has an account. */
export async function requestEmailCode(
  backend: Backend,
  caller: Caller,
  { email, language }: CallableRequestOf<'requestEmailCode'>,
): Promise<CallableResponseOf<'requestEmailCode'>> {
  await throttleCaller(backend, caller, 'requestEmailCode');
  const code = generateCode();
  await storeCode(backend, email, code);
  try {
    await backend.mailer.sendEmail({ to: email, ...renderCodeEmail(code, language) });
  } catch (error) {
    logger.error('The mail server did not accept a code e-mail.', error);
    // The user may retry at once. The send still counts for the day, which bounds guessing.
    await getEmailCodeReference(backend, email).update({ nextSendAt: 0 });
    throw createError('email-not-sent', 'The mail server did not accept the e-mail.');
  }
  return { resendAfterMs: EMAIL_CODE_RESEND_INTERVAL_MS };
}
