/** A record that points at projects and pictures by their names here, or null if it cannot. */
export function relinked(kind, record, { projectIdFor, keyFor, isMember }) {
  if (kind === 'project')
    return { ...record, coverKey: record.coverKey && keyFor(record.coverKey) };
  if (kind === 'task') {
    const projectId = projectIdFor(record.projectId);
    if (!projectId) return null;
    const imageKeys = record.imageKeys.map(keyFor).filter(Boolean);
    const assigneeId = isMember(projectId, record.assigneeId) ? record.assigneeId : null;
    return { ...record, projectId, imageKeys, assigneeId };
  }
  if (kind === 'reference') {
    const storageKey = keyFor(record.storageKey);
    return storageKey && { ...record, storageKey, projectId: projectIdFor(record.projectId) };
  }
  if (kind === 'eventPlan') {
    return { ...record, projectIds: record.projectIds.map(projectIdFor).filter(Boolean) };
  }
  // A friend request that was waiting to be sent is not sent again, perhaps as someone else.
  return kind === 'met' ? { ...record, requestWaiting: false } : record;
}
