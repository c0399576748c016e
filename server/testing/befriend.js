/** Makes two of `signUp`'s accounts friends, and returns the friendship. */
export async function befriend(one, other) {
  await one.post('/friends/requests', { userId: other.id });
  return (await other.post('/friends/requests', { userId: one.id })).body;
}
