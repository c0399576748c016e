import { createClock } from './clock.js';
import { createJob } from './job.js';
import { mergeCopies } from './mergeCopies.js';
import { createPuller } from './puller.js';
import { pushAll } from './pusher.js';
import { uploadAll, waitingUploads } from './uploader.js';

// Shorter than the idle limit of most proxies.
const WAIT_SECONDS = 25;

const nothing = () => {};
const headStart = () => new Promise((resolve) => setTimeout(resolve, 50));

/**
 * Keeps the account that the stash has open in step with the server. `syncNow` does one round;
 * `start` keeps going until `stop`, after which the engine never touches the stash again.
 */
export function createSync({
  stash,
  http,
  imageFiles,
  newId,
  onNotice = nothing,
  onStatus = nothing,
  uptime = () => performance.now(),
}) {
  const shelf = stash.shelf();
  const ownerId = stash.ownerId();
  // The server does not send back edits pushed under `id`. So the id changes whenever the device
  // may not hold what the server stored: at launch, and after any push that was not simply taken.
  const sender = {
    deviceId: shelf.state().deviceId ?? newId(),
    id: newId(),
    renew: () => (sender.id = newId()),
  };
  const clock = createClock(shelf, uptime);
  const puller = createPuller({ shelf, ownerId, http, sender, clock, onNotice });
  const lifetime = new AbortController();
  const context = {
    shelf,
    http,
    imageFiles,
    sender,
    cursor: puller.cursor,
    signal: lifetime.signal,
  };
  let listening = new AbortController();
  let isLive = false;
  let inTouch = false;
  let mostWaiting = 0;
  let hasMerged = false;

  function status() {
    const waiting = shelf.views.unsent.size + waitingUploads(shelf).length;
    mostWaiting = waiting === 0 ? 0 : Math.max(mostWaiting, waiting);
    const error = listen.error ?? (waiting > 0 ? (push.error ?? upload.error) : null);
    const quiet = waiting > 0 || !puller.isCaughtUp() ? 'waiting' : 'saved';
    const trouble = error?.status === 0 ? 'offline' : 'failing';
    return {
      phase: error ? trouble : quiet,
      problem: error?.status > 0 ? error.message : null,
      caughtUp: puller.isCaughtUp(),
      waiting,
      total: mostWaiting,
    };
  }

  const report = () => lifetime.signal.aborted || onStatus(status());

  const job = (work) =>
    createJob(
      () =>
        work().catch((error) => {
          inTouch = false;
          throw error;
        }),
      { shouldRetry: () => isLive, onSettled: report }
    );

  const catchUp = job(async () => {
    await puller.pull(0, lifetime.signal);
    inTouch = true;
  });

  const isReadyToSend = () => puller.isCaughtUp() && clock.isChecked();

  const push = job(async () => {
    // After a failure, a pull finds out more cheaply whether the server is back, or was restored.
    const mustPull = !isReadyToSend() || (push.error && !inTouch);
    if (mustPull && !(await catchUp.run())) throw catchUp.error;
    if (lifetime.signal.aborted) return;
    if (!hasMerged) mergeCopies(shelf, ownerId);
    hasMerged = true;
    await pushAll(context);
  });

  const upload = job(() => uploadAll(context));

  const listen = job(async () => {
    if (!isLive) return;
    listening = new AbortController();
    const { signal } = listening;
    const isBack = !inTouch;
    try {
      await puller.pull(isBack ? 0 : WAIT_SECONDS, signal);
    } catch (error) {
      if (signal.aborted) return;
      throw error;
    }
    inTouch = true;
    sendWaiting(Boolean(listen.error));
    listen.run();
  });

  // A job that has failed is left to its backoff, unless the connection has just come back.
  function sendWaiting(evenIfFailing) {
    if (!isLive || !inTouch) return;
    if (shelf.views.unsent.size > 0 && (evenIfFailing || !push.error)) push.run();
    if (waitingUploads(shelf).length > 0 && (evenIfFailing || !upload.error)) upload.run();
  }

  const unsubscribe = stash.subscribe(() => {
    sendWaiting(false);
    report();
  });

  /** Drops the waiting request, whose connection may be dead, and tries everything again now. */
  function reconnect() {
    inTouch = false;
    push.error = null;
    upload.error = null;
    listening.abort();
    if (isLive && shelf.views.unsent.size > 0 && isReadyToSend()) {
      // A signal may last for only one request, so the edits go first.
      Promise.race([push.run(), headStart()]).then(listen.run);
    } else {
      listen.run();
    }
  }

  function pause() {
    isLive = false;
    listening.abort();
    for (const each of [catchUp, push, upload, listen]) each.cancelRetry();
  }

  return {
    status,
    reconnect,
    pause,
    start() {
      isLive = !lifetime.signal.aborted;
      reconnect();
    },
    stop() {
      pause();
      lifetime.abort();
      unsubscribe();
    },
    /** Resolves, once the result is stored, to whether the server was reached throughout. */
    async syncNow() {
      if (listen.error) reconnect();
      const done = (await catchUp.run()) && (await push.run()) && (await upload.run());
      await shelf.flush();
      return done;
    },
  };
}
