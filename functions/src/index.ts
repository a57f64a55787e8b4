import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { getForwardedAddress } from './caller';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './smtpMailer';

const smtpUrl = defineSecret('SMTP_URL');
const hashKey = defineSecret('HASH_KEY');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of code e-mails, such as: Brain Dump Notes <no-reply@example.com>',
});

setGlobalOptions({ secrets: [smtpUrl, hashKey], maxInstances: 20 });

export const { requestEmailCode, verifyEmailCode, createRecords, deleteAccount, verifyReceipt } =
  createFunctions({
    mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
    getHashKey: () => hashKey.value(),
    identifyCaller: (request) => getForwardedAddress(request) ?? 'unknown',
  });
