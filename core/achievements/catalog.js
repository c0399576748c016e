import { defineMessages } from '../messages.js';
import { ACHIEVEMENT_TEXTS } from './texts.js';

const say = defineMessages('achievements', ACHIEVEMENT_TEXTS);

// Each row is a code, a Feather icon, a figure from figures.js, and the value that it must reach.
const FAMILIES = {
  tasks: [
    ['first_stitch', 'scissors', 'tasksDone', 1],
    ['training_arc', 'trending-up', 'tasksDone', 10],
    ['power_level', 'zap', 'tasksDone', 50],
    ['final_form', 'award', 'tasksDone', 250],
    ['montage', 'film', 'mostDoneInADay', 5],
    ['three_episodes', 'repeat', 'longestStreak', 3],
    ['weekly_serial', 'book-open', 'longestStreak', 7],
    ['late_night_slot', 'moon', 'doneAtNight', 1],
    ['toast_dash', 'sunrise', 'doneAtDawn', 1],
    ['foresight', 'eye', 'doneEarly', 5],
    ['comeback', 'rotate-ccw', 'doneLate', 1],
  ],
  crafts: [
    ['shopping_episode', 'shopping-bag', 'buyDone', 10],
    ['foam_alchemist', 'tool', 'craftDone', 10],
    ['red_thread', 'git-commit', 'sewDone', 10],
    ['protagonist_hair', 'wind', 'wigDone', 5],
    ['shoujo_sparkle', 'smile', 'makeupDone', 5],
    ['oversized_sword', 'shield', 'propDone', 5],
    ['side_quest', 'compass', 'otherDone', 10],
    ['every_element', 'aperture', 'typesDone', 7],
  ],
  builds: [
    ['episode_one', 'play', 'projects', 1],
    ['ensemble_cast', 'layers', 'activeProjects', 3],
    ['crossover', 'shuffle', 'series', 3],
    ['master_plan', 'list', 'mostTasksInAProject', 20],
    ['combining_mecha', 'cpu', 'mostPiecesInAProject', 5],
    ['transformation', 'star', 'finishedProjects', 1],
    ['second_season', 'tv', 'finishedProjects', 2],
    ['long_runner', 'activity', 'finishedProjects', 10],
    ['no_filler', 'clock', 'finishedEarly', 1],
    ['hotel_room_arc', 'watch', 'finishedLastMinute', 1],
    ['ending_theme', 'archive', 'finishedAndArchived', 1],
  ],
  planning: [
    ['guild_treasurer', 'credit-card', 'budgets', 1],
    ['budget_intact', 'pie-chart', 'finishedWithinBudget', 1],
    ['summoning_circle', 'package', 'mostOrderedInAProject', 3],
    ['grimoire', 'edit-3', 'tasksWithNotes', 5],
    ['recap_episode', 'camera', 'tasksWithPhotos', 3],
    ['key_visual', 'image', 'references', 1],
    ['character_sheet', 'grid', 'referenceCategories', 3],
  ],
  friends: [
    ['festival_episode', 'map-pin', 'eventsGoing', 1],
    ['quick_change', 'refresh-cw', 'mostCostumesAtAnEvent', 3],
    ['fateful_encounter', 'maximize', 'peopleMet', 1],
    ['found_family', 'users', 'peopleMet', 10],
    ['power_of_friendship', 'heart', 'sharedProjects', 1],
  ],
};

export const ACHIEVEMENTS = Object.entries(FAMILIES).flatMap(([family, rows]) =>
  rows.map(([code, icon, figure, goal]) => {
    const [title, rule] = say(code, { returnObjects: true });
    return { code, title, rule, family, icon, figure, goal };
  })
);

export const achievementByCode = (code) => ACHIEVEMENTS.find((one) => one.code === code);

export const earnedWith = (figures) =>
  ACHIEVEMENTS.filter(({ figure, goal }) => figures[figure] >= goal);
