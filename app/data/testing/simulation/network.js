import { HttpError } from '../../http.js';

/** Holds every request and answer until a step moves it on, loses it or repeats it. */
export function createBadNetwork(chance) {
  const travelling = [];
  const offline = () => new HttpError(0, 'offline');

  function answerLeg(request, outcome) {
    return () =>
      chance.of(0.2) ? request.reject(offline()) : outcome.then(request.resolve, request.reject);
  }

  function requestLeg(request) {
    // Once sent, a request reaches the server whether or not its device is still listening.
    const send = () => request.send({ signal: undefined });
    const straggler = () => send().catch(() => {});
    return async () => {
      if (chance.of(0.1)) travelling.push(straggler);
      if (chance.of(0.15)) return request.reject(offline());
      const outcome = send();
      await outcome.catch(() => {});
      return travelling.push(answerLeg(request, outcome));
    };
  }

  return {
    link: (send) =>
      new Promise((resolve, reject) => travelling.push(requestLeg({ send, resolve, reject }))),
    down: () => Promise.reject(offline()),
    isQuiet: () => travelling.length === 0,
    async step() {
      if (travelling.length > 0) await travelling.splice(chance.below(travelling.length), 1)[0]();
    },
  };
}
