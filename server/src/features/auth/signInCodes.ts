import { randomInt } from 'node:crypto';

import type { Dependencies } from '../../dependencies.ts';
import { LIMITS } from '../../domain/limits.ts';
import { HttpError } from '../../http/HttpError.ts';
import { hashSecret } from './hashSecret.ts';
import { SignInCodeModel } from './model.ts';

const CODE_LIFETIME_MINUTES = 10;
const ATTEMPT_COUNT = 3;

/** Replaces any earlier code for `email`, once the new one has been handed to the SMTP server. */
export async function sendSignInCode({ mailer, getNow }: Dependencies, email: string): Promise<void> {
  const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Tendfold code`,
      text:
        `Your Tendfold sign-in code is ${code}.\n\n` +
        `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. ` +
        "If you didn't ask for it, you can ignore this e-mail.\n",
    });
  } catch (cause) {
    throw Object.assign(
      new HttpError(503, 'mail_unavailable', 'The SMTP server did not accept the message'),
      { cause },
    );
  }
  await SignInCodeModel.upsert({
    email,
    codeHash: hashSecret(`${email}:${code}`),
    remainingAttempts: ATTEMPT_COUNT,
    expiresAt: new Date(getNow().getTime() + CODE_LIFETIME_MINUTES * 60_000),
  });
}

/** Consumes the code if it matches, and one attempt otherwise. */
export async function consumeSignInCode(
  { sequelize, getNow }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  // The error is returned from the transaction, because throwing would roll the attempt back.
  const error = await sequelize.transaction(async () => {
    const signInCode = await SignInCodeModel.findByPk(email, { lock: true });
    if (!signInCode || signInCode.remainingAttempts === 0 || signInCode.expiresAt <= getNow()) {
      return new HttpError(401, 'code_expired', 'No valid code exists for this email', {
        remainingAttempts: 0,
      });
    }
    if (signInCode.codeHash === hashSecret(`${email}:${code}`)) {
      await signInCode.destroy();
      return null;
    }
    const { remainingAttempts } = await signInCode.update({
      remainingAttempts: signInCode.remainingAttempts - 1,
    });
    return new HttpError(401, 'code_incorrect', 'code does not match', { remainingAttempts });
  });
  if (error) throw error;
}
