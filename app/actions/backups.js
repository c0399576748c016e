import { contentsOf } from '../../core/backup/contents';
import { dayOf } from '../../core/days';
import { limitsFor } from '../../core/plans';
import { startFile } from '../device/files';
import { newId } from '../device/ids';
import { imageCopies, imageFiles } from '../device/imageFiles';
import { pictureBytes } from '../store/pictures';
import { useSession } from '../store/session';
import { stash } from '../store/stash';
import { syncNow } from '../store/sync';
import { t } from '../utils/i18n';

const loadBackups = () => import('../../core/backup/index');
const megabytes = (bytes) => Math.max(1, Math.round(bytes / 1_000_000));

/** Fetches what is only on the server, until the connection fails once. */
function pictureReader() {
  let canFetch = Boolean(stash.ownerId());
  return async (key) => {
    if (!canFetch) return (await imageFiles.read(key)) ?? imageCopies.read(key);
    try {
      return await pictureBytes(key);
    } catch (error) {
      if (error.status === undefined) throw error;
      if (error.status === 0) canFetch = false;
      return null;
    }
  };
}

/** Writes a backup and offers it to the share sheet. Gives the number of pictures that it lacks. */
export async function saveBackup(onProgress) {
  const { writeBackup } = await loadBackups();
  const now = new Date();
  const file = startFile({
    name: `cosplay-planner-${dayOf(now)}.zip`,
    mimeType: 'application/zip',
  });
  const { missingPictures } = await writeBackup({
    records: contentsOf(stash),
    ownerId: stash.ownerId(),
    now,
    readPicture: pictureReader(),
    write: file.write,
    onProgress,
  }).catch((error) => {
    file.discard();
    throw error;
  });
  await file.share();
  return missingPictures;
}

/** What the user should know about a restore, before it and after it. */
export function cautionsAbout(plan) {
  const { user } = useSession.getState();
  const room = limitsFor(user, new Date()).storageBytes - (user?.storageUsedBytes ?? 0);
  const counts = {
    archived: plan.archived,
    notGoing: plan.notGoing,
    lostPictures: plan.lostPictures,
    overQuota: plan.pictureBytes > room ? megabytes(plan.pictureBytes - Math.max(room, 0)) : 0,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`transfer.restore.${name}`, { count }));
}

/** Opens a picked file, and gives what restoring it would do, with `restore(onProgress)`. */
export async function offerRestore(file) {
  const { openBackup, planRestore, restoreBackup } = await loadBackups();
  const backup = await openBackup(file);
  // What the account already has, from other devices too, decides what is missing.
  if (stash.ownerId()) await syncNow();
  const now = new Date();
  const limits = limitsFor(useSession.getState().user, now);
  const target = { stash, imageFiles, limits, today: dayOf(now), freshId: newId() };
  const plan = planRestore(backup, target);
  return {
    plan,
    createdAt: backup.createdAt,
    cautions: cautionsAbout(plan),
    restore: (onProgress) => restoreBackup(backup, target, onProgress),
  };
}
