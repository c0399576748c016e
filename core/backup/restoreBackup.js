import { BackupError } from './format.js';
import { planRestore } from './planRestore.js';

/**
 * Copies the pictures in, one at a time and each checked, and only then saves the records in one
 * step. If anything fails first, the pictures are taken out again. `target` is as for
 * `planRestore`, with `imageFiles`. `onProgress(done, total)` may throw to stop.
 */
export async function restoreBackup(backup, target, onProgress) {
  const { stash, imageFiles } = target;
  const ownerId = stash.ownerId();
  const copied = new Set();
  try {
    // Sync goes on meanwhile, so the plan is made again until it needs no more pictures.
    for (;;) {
      if (stash.ownerId() !== ownerId) throw new BackupError('other_account');
      const plan = planRestore(backup, target);
      const wanted = [...plan.pictures].filter(([, newKey]) => !copied.has(newKey));
      if (wanted.length === 0) {
        if (plan.edits.length > 0) await stash.save(plan.edits, { keepStamps: true }).written;
        return plan;
      }
      for (const [index, [key, newKey]] of wanted.entries()) {
        await onProgress?.(index, wanted.length);
        copied.add(newKey);
        await imageFiles.write(newKey, await backup.readPicture(key));
      }
    }
  } catch (error) {
    for (const key of copied) await imageFiles.remove(key);
    throw error;
  }
}
