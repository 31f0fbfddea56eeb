import {EMAIL_CODE_LENGTH} from '@bambalina/core/accounts/fields';
import type {Language} from '@bambalina/core/text/language';
import {MINUTE_MS} from '@bambalina/core/time/durations';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {randomInt, timingSafeEqual} from 'node:crypto';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {runTransaction} from '../database/transaction';
import {computeHmac} from '../hmac';
import {
  assertQuotaAvailable,
  consumeQuota,
  refundQuota,
  type QuotaKey,
} from '../quotas/quotas';
import type {Settings} from '../settings';
import {accountErrors} from './errors';
import {buildDeletionCodeMail, buildSignInCodeMail} from './mails';
import {emailCodes} from './tables';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const MAIL_BUILDERS = {
  signIn: buildSignInCodeMail,
  accountDeletion: buildDeletionCodeMail,
};

/** A code is valid only for the address and the purpose that it was sent for. */
interface CodeScope {
  email: string;
  purpose: keyof typeof MAIL_BUILDERS;
}

function generateCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
    EMAIL_CODE_LENGTH,
    '0',
  );
}

function computeAddressHmac(settings: Settings, email: string): string {
  return computeHmac(settings, 'address', email);
}

function computeCodeHmac(
  settings: Settings,
  {email, purpose}: CodeScope,
  code: string,
): string {
  return computeHmac(settings, 'code', purpose, email, code);
}

/** Never reads `accounts`, so known and unknown addresses behave alike. */
export async function sendEmailCode(
  context: ServerContext,
  scope: CodeScope,
  {ip, language}: {ip: string; language: Language},
): Promise<void> {
  const {db, settings, mailer, clock} = context;
  const {email, purpose} = scope;
  const addressUseId = await runTransaction(db, async tx => {
    await consumeQuota(context, tx, {name: 'codesPerIp', subject: ip});
    return consumeQuota(context, tx, {name: 'codesPerAddress', subject: email});
  });

  const code = generateCode();
  try {
    await mailer.send({
      to: email,
      ...MAIL_BUILDERS[purpose](code, CODE_LIFETIME_MINUTES)[language],
    });
  } catch (cause) {
    await refundQuota(db, addressUseId);
    throw accountErrors.mailUnavailable({cause});
  }

  const values = {
    codeHmac: computeCodeHmac(settings, scope, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insert(emailCodes)
    .values({addressHmac: computeAddressHmac(settings, email), ...values})
    .onConflictDoUpdate({target: emailCodes.addressHmac, set: values});
}

export async function deleteEmailCode(
  {settings}: ServerContext,
  tx: Database,
  email: string,
): Promise<void> {
  await tx
    .delete(emailCodes)
    .where(eq(emailCodes.addressHmac, computeAddressHmac(settings, email)));
}

/** Uses up the address's code, or throws after counting the wrong attempt. */
export async function consumeEmailCode(
  context: ServerContext,
  scope: CodeScope,
  code: string,
): Promise<void> {
  const {db, settings, clock} = context;
  const {email} = scope;
  const quotaKey: QuotaKey = {name: 'wrongCodesPerAddress', subject: email};
  const codeHmac = Buffer.from(computeCodeHmac(settings, scope, code));

  const isCorrect = await runTransaction(db, async tx => {
    await assertQuotaAvailable(context, tx, quotaKey);
    const [liveCode] = await tx
      .update(emailCodes)
      .set({attemptCount: sql`${emailCodes.attemptCount} + 1`})
      .where(
        and(
          eq(emailCodes.addressHmac, computeAddressHmac(settings, email)),
          gt(emailCodes.expiresAt, new Date(clock.now())),
          lt(emailCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        ),
      )
      .returning();
    if (!liveCode) {
      return false;
    }
    if (!timingSafeEqual(Buffer.from(liveCode.codeHmac), codeHmac)) {
      await consumeQuota(context, tx, quotaKey);
      return false;
    }
    await deleteEmailCode(context, tx, email);
    return true;
  });
  // Thrown outside the transaction, which must commit the counted attempt.
  if (!isCorrect) {
    throw accountErrors.invalidCode();
  }
}
