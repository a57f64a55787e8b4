import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { z } from 'zod';

import { FUNCTIONS_REGION, REQUEST_SCHEMAS, type CallableName } from '@domain/callables';

import { deleteAccount } from './accounts/deleteAccount';
import type { Caller } from './caller';
import { requestEmailCode } from './emailCodes/requestEmailCode';
import { verifyEmailCode } from './emailCodes/verifyEmailCode';
import { createError } from './errors';
import { verifyReceipt } from './receipts/verifyReceipt';
import { createRecords } from './records/createRecords';
import type { Backend, FunctionServices } from './services';

type Callable = CallableFunction<unknown, unknown>;

function getCaller(backend: Backend, { auth, rawRequest }: CallableRequest<unknown>): Caller {
  const verifiedEmail = auth?.token.email_verified ? auth.token.email : undefined;
  return {
    throttleKey: backend.identifyCaller(rawRequest),
    user: auth ? { uid: auth.uid, verifiedEmail: verifiedEmail ?? null } : null,
  };
}

function createCallable<Request>(
  backend: Backend,
  schema: z.ZodType<Request>,
  handleRequest: (backend: Backend, caller: Caller, request: Request) => Promise<unknown>,
  options: CallableOptions = {},
): Callable {
  return onCall<unknown>({ region: FUNCTIONS_REGION, ...options }, (request) => {
    const result = schema.safeParse(request.data);
    if (!result.success) {
      throw createError('invalid-request', z.prettifyError(result.error));
    }
    return handleRequest(backend, getCaller(backend, request), result.data);
  });
}

export function createFunctions(services: FunctionServices): Record<CallableName, Callable> {
  const app = initializeApp();
  const backend: Backend = { ...services, auth: getAuth(app), firestore: getFirestore(app) };
  return {
    requestEmailCode: createCallable(backend, REQUEST_SCHEMAS.requestEmailCode, requestEmailCode),
    verifyEmailCode: createCallable(backend, REQUEST_SCHEMAS.verifyEmailCode, verifyEmailCode),
    verifyReceipt: createCallable(backend, REQUEST_SCHEMAS.verifyReceipt, verifyReceipt),
    createRecords: createCallable(backend, REQUEST_SCHEMAS.createRecords, createRecords, {
      memory: '512MiB',
      // A request holds up to 4 MB several times over, so the default of 80 would exhaust memory.
      concurrency: 8,
    }),
    deleteAccount: createCallable(backend, REQUEST_SCHEMAS.deleteAccount, deleteAccount, {
      timeoutSeconds: 540,
    }),
  };
}
