import { compareAscending } from '@domain/dates';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { LocalFile } from '@/services/device/fileTransfer';
import { getUnsentDirectoryPath } from '@/services/device/unsentFileStore';

/** `id` is the upload's idempotency key. */
export type UnsentPhoto = { id: string; groupId: string; animalId: string; file: LocalFile };

/**
 * One user's photos that the server has not accepted. A file's name, `<sequence>_<animalId>_<id>.jpg`, is its
 * whole record, so that there is no index to keep in step with the files.
 */
export class UnsentPhotoStore {
  constructor(
    private readonly device: Pick<DeviceServices, 'unsentFileStore' | 'clock' | 'createId'>,
    private readonly userId: string,
  ) {}

  async savePhotos(groupId: string, animalId: string, files: LocalFile[]): Promise<UnsentPhoto[]> {
    const { unsentFileStore, clock, createId } = this.device;
    const firstSequence = clock.getNow().getTime();
    return Promise.all(
      files.map(async (pickedFile, index) => {
        const id = createId();
        const name = `${firstSequence + index}_${animalId}_${id}.jpg`;
        const file = await unsentFileStore.saveFile(this.getDirectoryPath(groupId), { ...pickedFile, name });
        return { id, groupId, animalId, file };
      }),
    );
  }

  /** In the order in which they were picked. */
  async listPhotos(groupId: string): Promise<UnsentPhoto[]> {
    const files = await this.device.unsentFileStore.listFiles(this.getDirectoryPath(groupId));
    return files
      .sort((first, second) => compareAscending(first.name, second.name))
      .flatMap((file) => {
        const [, animalId, id] = file.name.split(/[_.]/);
        return animalId && id ? [{ id, groupId, animalId, file }] : [];
      });
  }

  deletePhoto({ groupId, file }: UnsentPhoto): Promise<void> {
    return this.device.unsentFileStore.deleteFile(this.getDirectoryPath(groupId), file.name);
  }

  private getDirectoryPath(groupId: string): string {
    return getUnsentDirectoryPath(this.userId, groupId);
  }
}
