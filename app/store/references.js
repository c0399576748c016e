import { newId } from '../device/ids';
import { stash } from './stash';

export function addReferences(photos, { category, projectId = null }) {
  const toEdit = ({ key, bytes }) => ({
    kind: 'reference',
    record: { id: newId(), projectId, category, storageKey: key, bytes },
  });
  return stash.save(photos.map(toEdit));
}

export const recategorise = (reference, category) =>
  stash.save([{ kind: 'reference', record: { ...reference, category } }]);

export const deleteReference = (record) =>
  stash.save([{ kind: 'reference', record, deleted: true }]);
