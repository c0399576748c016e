import { stash } from '../../store/stash';
import { t } from '../../utils/i18n';

const NAMES = {
  figure: (key) => t(`spending.figure.${key}`),
  type: (key) => t(`task.type.${key}`),
  piece: (_, example) => example?.piece || t('project.piece.none'),
  project: (key) => stash.get('project', key)?.character,
};

/** What to call a slice of the spending. `example` is one of its tasks. */
export const shareName = (by, key, example) => NAMES[by]?.(key, example);
