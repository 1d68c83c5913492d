import type { Dependencies } from '../../dependencies.ts';
import type { ShiftSignupModel } from './model.ts';

export async function withdrawReminders(
  { pushSender }: Dependencies,
  signups: ShiftSignupModel[],
): Promise<void> {
  for (const messageId of signups.flatMap((signup) => signup.reminderMessageIds)) {
    await pushSender.cancelMessage(messageId);
  }
}
