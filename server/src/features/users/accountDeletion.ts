import { HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import { hashSecret } from '../auth/hashSecret.ts';
import { SignInCodeModel } from '../auth/model.ts';
import { GroupModel } from '../groups/model.ts';
import { cancelFutureSignups } from '../shifts/memberExit.ts';
import { advanceUserGroups } from './service.ts';

/**
 * Foreign keys delete the user's sessions, memberships and messages, and set author references to null.
 * Phones receive the membership's tombstone, after which they show "Former member".
 */
export async function deleteAccount(context: UserContext): Promise<void> {
  const { user, dependencies } = context;
  const { sequelize } = dependencies;
  await sequelize.transaction(async () => {
    const groupIds = await advanceUserGroups(context);
    // Counted under the groups' locks, so that a concurrent transfer of ownership is seen.
    const ownedGroupCount = await GroupModel.count({ where: { id: groupIds, ownerId: user.id } });
    if (ownedGroupCount > 0) {
      throw new HttpError(
        409,
        'owns_groups',
        `The user owns ${ownedGroupCount} group(s), each of which must be transferred or deleted first`,
      );
    }
    for (const groupId of groupIds) await cancelFutureSignups(dependencies, groupId, user.id);
    await SignInCodeModel.destroy({ where: { email: user.email } });
    // A rate limit's key is `<limit name>:<hashed subject>`.
    await sequelize.query(`DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY($subjectHashes)`, {
      bind: { subjectHashes: [user.id, user.email].map(hashSecret) },
    });
    await user.destroy();
  });
}
