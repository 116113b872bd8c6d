import { randomInt } from 'node:crypto';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { Language } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { withRateLimit } from '../../core/rateLimiter';
import { isSignatureValid, signValue } from '../../core/secrets';
import { getMailTexts } from '../../mail/mailTexts';
import {
  claimSignInAttempt,
  deleteSignInCode,
  refundSignInAttempt,
  upsertSignInCode,
} from './codeRepository';
import type { SignInCode } from './codeRepository';
import { EMAIL_PURPOSE } from './repository';

const CODE_PURPOSE = 'sign-in-code';

interface CodeRequest {
  email: string;
  /** The key under which the code is stored. */
  emailHash: string;
  language: Language;
}

class InvalidCodeError extends ApiError {
  constructor() {
    super('invalid_code', 'code is wrong, expired or already used');
  }
}

export function hashEmail({ config }: ServerContext, email: string): string {
  return signValue(config, EMAIL_PURPOSE, email);
}

/** The code is mailed directly and not through the job queue, so that it is never stored in clear. */
async function deliverCode(
  context: ServerContext,
  { email, emailHash, language }: CodeRequest,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(context, {
    emailHash,
    codeHash: signValue(context.config, CODE_PURPOSE, emailHash + code),
    language,
    attemptCount: 0,
    expiresAt: getTimeFromNow(context.clock, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  try {
    await context.mailer.send({ to: email, ...getMailTexts(language).formatCode(code) });
  } catch (error) {
    context.logger.error({ error }, 'sign-in code was not sent');
    throw new ApiError('service_unavailable', 'the mail server did not accept the message');
  }
}

export function sendCode(context: ServerContext, request: CodeRequest): Promise<void> {
  return withRateLimit(
    context.rateLimiter,
    'codesPerAddress',
    hashEmail(context, request.email),
    () => deliverCode(context, request),
  );
}

/** Only a wrong `code` uses up an attempt. A right one stays valid until `consumeCode`. */
export async function requireCorrectCode(
  context: ServerContext,
  emailHash: string,
  code: string,
): Promise<SignInCode> {
  const storedCode = await claimSignInAttempt(context, emailHash);
  if (
    !storedCode ||
    !isSignatureValid(context.config, CODE_PURPOSE, emailHash + code, storedCode.codeHash)
  ) {
    throw new InvalidCodeError();
  }
  await refundSignInAttempt(context, storedCode);
  return storedCode;
}

export async function consumeCode(context: ServerContext, storedCode: SignInCode): Promise<void> {
  if (!(await deleteSignInCode(context, storedCode))) {
    throw new InvalidCodeError();
  }
}
