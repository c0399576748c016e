/** The people whom this device has scanned. Nothing here waits for the network. */
export function createMetBook({ stash, newId, now = () => new Date() }) {
  const find = (shareSlug) => stash.list('met').find((met) => met.shareSlug === shareSlug);

  /** Changes the latest version, as a note can be typed while an answer is on its way. */
  function amend(id, changes) {
    const met = stash.get('met', id);
    if (met) stash.save([{ kind: 'met', record: { ...met, ...changes } }]);
  }

  /** A second scan of one code keeps the first time and its note. */
  function keep(shareSlug) {
    const known = find(shareSlug);
    if (known) return { id: known.id, isNew: false };
    const record = { id: newId(), shareSlug, metAt: now().toISOString() };
    stash.save([{ kind: 'met', record }]);
    return { id: record.id, isNew: true };
  }

  const remove = (met) => stash.save([{ kind: 'met', record: met, deleted: true }]);

  /** For a dead link that the user has just been told about: there is nobody in it to keep. */
  function removeIfEmpty(id) {
    const met = stash.get('met', id);
    if (met?.linkGone && !met.person && !met.note) remove(met);
  }

  const ask = (shareSlug) => amend(keep(shareSlug).id, { requestWaiting: true });

  return { find, keep, amend, ask, remove, removeIfEmpty };
}
