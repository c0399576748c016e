import { useEffect, useRef, useState } from 'react';
import { cautionsAbout, offerRestore, saveBackup } from '../actions/backups';
import { pickFile } from '../device/files';
import { t } from '../utils/i18n';

const REDRAW_MS = 100;
const note = (tone, text) => ({ tone, text });

/**
 * Saving and restoring, one job at a time. `work` is `{job, done, total}` while one runs, `offer`
 * is a chosen backup waiting for a yes, and `outcome` lists what to say about the last job.
 */
export function useBackup() {
  const [work, setWork] = useState(null);
  const [offer, setOffer] = useState(null);
  const [outcome, setOutcome] = useState([]);
  const running = useRef(null);
  const picked = useRef(null);

  const stop = () => running.current?.abort();
  function closeFile() {
    picked.current?.close();
    picked.current = null;
  }
  useEffect(
    () => () => {
      stop();
      closeFile();
    },
    []
  );

  async function run(job, perform) {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    let drawnAt = 0;
    async function onProgress(done, total) {
      if (signal.aborted) throw new Error('Stopped');
      if (Date.now() - drawnAt < REDRAW_MS) return;
      setWork({ job, done, total });
      // File calls on a phone return at once, so without this nothing would draw or hear Stop.
      await new Promise((resume) => setTimeout(resume));
      drawnAt = Date.now();
    }
    setOutcome([]);
    setWork({ job, done: 0, total: 0 });
    try {
      setOutcome(await perform(onProgress));
    } catch (error) {
      const text =
        error.name === 'BackupError' ? error.message : t(`transfer.backup.failed.${job}`);
      setOutcome([
        signal.aborted ? note('warn', t('transfer.backup.stopped')) : note('danger', text),
      ]);
      closeFile();
    }
    running.current = null;
    setWork(null);
  }

  return {
    work,
    offer,
    outcome,
    stop,
    save: () =>
      run('save', async (onProgress) => {
        const count = await saveBackup(onProgress);
        const made = note('good', t('transfer.backup.made'));
        return [count > 0 ? note('warn', t('transfer.backup.lacks', { count })) : made];
      }),
    choose: () =>
      run('open', async () => {
        picked.current = await pickFile();
        if (picked.current) setOffer(await offerRestore(picked.current));
        return [];
      }),
    restore: () =>
      run('restore', async (onProgress) => {
        setOffer(null);
        const plan = await offer.restore(onProgress);
        closeFile();
        const cautions = cautionsAbout(plan).map((text) => note('warn', text));
        return [note('good', t('transfer.restore.done')), ...cautions];
      }),
    decline() {
      setOffer(null);
      closeFile();
    },
  };
}
