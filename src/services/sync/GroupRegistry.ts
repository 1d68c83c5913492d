import type { GroupSyncDependencies } from './GroupSync';
import { GroupSync } from './GroupSync';
import { QUERY_KEYS } from './queryKeys';
import { getGroupKeyPrefix } from './UserStorage';

const SELECTED_GROUP_KEY = 'selectedGroupId';

/** The groups in which the user is an active member, and which one is on screen. */
export class GroupRegistry {
  private readonly groupsById = new Map<string, GroupSync>();
  private selectedGroupId: string | null = null;

  constructor(private readonly dependencies: GroupSyncDependencies) {}

  get selectedGroup(): GroupSync | undefined {
    return this.groupsById.get(this.selectedGroupId ?? '');
  }

  findGroup(groupId: string): GroupSync | undefined {
    return this.groupsById.get(groupId);
  }

  /** The selected group is first. */
  listGroups(): GroupSync[] {
    const { selectedGroup } = this;
    const otherGroups = [...this.groupsById.values()].filter((group) => group !== selectedGroup);
    return selectedGroup ? [selectedGroup, ...otherGroups] : otherGroups;
  }

  /** The ways to free disk space, with the selected group's records last. */
  listEvictions(): (() => Promise<void>)[] {
    const groups = this.listGroups().reverse();
    return [
      ...groups.map((group) => () => group.writeLog.clear()),
      ...groups.map((group) => () => {
        this.dependencies.queryClient.setQueryData(QUERY_KEYS.isStorageFull, true);
        return group.clearCache();
      }),
    ];
  }

  async loadSelection(): Promise<void> {
    await this.showGroup(await this.dependencies.storage.readValue<string>(SELECTED_GROUP_KEY));
  }

  async selectGroup(groupId: string | null): Promise<void> {
    // On a full disk the selection lasts until the app restarts.
    await Promise.all([
      this.showGroup(groupId),
      this.dependencies.storage.writeValue(SELECTED_GROUP_KEY, groupId).catch(() => undefined),
    ]);
  }

  addGroups(groupIds: string[]): void {
    for (const groupId of groupIds.filter((id) => !this.groupsById.has(id)))
      this.groupsById.set(groupId, new GroupSync(groupId, this.dependencies));
  }

  /** Purges everything of the group except its unsent writes, which the server then refuses and the user sees. */
  async removeGroup(group: GroupSync): Promise<void> {
    const { storage, queue, queryClient } = this.dependencies;
    const { groupId } = group;
    this.groupsById.delete(groupId);
    await group.close();
    await storage.removeByPrefix(getGroupKeyPrefix(groupId));
    const acknowledgedWrites = group.listWrites().filter(({ state }) => state.status === 'acknowledged');
    await queue.remove(acknowledgedWrites.map(({ id }) => id));
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(groupId) });
  }

  private async showGroup(groupId: string | null): Promise<void> {
    this.selectedGroupId = groupId;
    this.dependencies.queryClient.setQueryData(QUERY_KEYS.removedGroupName, null);
    await this.selectedGroup?.load();
    this.dependencies.queryClient.setQueryData(QUERY_KEYS.selectedGroupId, this.selectedGroupId);
  }
}
