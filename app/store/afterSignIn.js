let interrupted;

/** Remembers what the user was doing when they were asked to sign in. */
export function setAfterSignIn(action) {
  interrupted = action;
}

export function takeAfterSignIn() {
  const action = interrupted;
  interrupted = undefined;
  return action;
}
