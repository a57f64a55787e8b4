import { randomUUID } from 'node:crypto';

import { getForwardedAddress } from '../../functions/src/caller';
import { createFunctions } from '../../functions/src/createFunctions';
import { createSmtpMailer } from '../../functions/src/smtpMailer';
import { fakeReceiptVerifier } from '../backend/fakeReceipts';
import { createDirectoryFileRemover } from './directoryFileRemover';
import { DEV_HASH_KEY, getMediaDirectory } from './settings';

export const { requestEmailCode, verifyEmailCode, createRecords, deleteAccount, verifyReceipt } =
  createFunctions({
    mailer: createSmtpMailer(() => ({
      url: `smtp://127.0.0.1:${process.env.LOOPBACK_SMTP_PORT}`,
      from: 'Brain Dump Notes <no-reply@example.com>',
    })),
    getHashKey: () => DEV_HASH_KEY,
    // All local requests share one address, so only those that name a caller are counted together.
    identifyCaller: (request) => getForwardedAddress(request) ?? randomUUID(),
    receiptVerifier: fakeReceiptVerifier,
    fileRemover: createDirectoryFileRemover(getMediaDirectory()),
  });
