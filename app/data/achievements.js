import { earnedWith } from '../../core/achievements/catalog.js';
import { figuresFrom, tallyProject } from '../../core/achievements/figures.js';
import { perProject } from './perProject.js';

export function createAchievements(stash) {
  const tallyAll = perProject(stash, tallyProject);

  /** Saves each achievement that is earned and not yet held, and returns those. */
  async function unlockEarned(now) {
    const figures = figuresFrom({
      tallies: await tallyAll(),
      references: stash.list('reference'),
      eventPlans: stash.list('eventPlan'),
      met: stash.list('met'),
    });
    const unlocked = earnedWith(figures).filter(({ code }) => !stash.get('achievement', code));
    const toEdit = ({ code }) => ({
      kind: 'achievement',
      record: { id: code, unlockedAt: now.toISOString() },
    });
    if (unlocked.length > 0) stash.save(unlocked.map(toEdit));
    return unlocked;
  }

  return { unlockEarned };
}
