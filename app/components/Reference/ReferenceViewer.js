import { useState } from 'react';
import { REFERENCE_CATEGORIES } from '../../../core/records/schemas';
import { useStash } from '../../hooks/useStash';
import { deleteReference, recategorise } from '../../store/references';
import { t } from '../../utils/i18n';
import { PhotoViewer } from '../Picture/PhotoViewer';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { openDialog } from '../ui/dialogs';
import { showUndo } from '../ui/toasts';

export const categoryChoices = () =>
  REFERENCE_CATEGORIES.map((value) => ({ value, title: t(`references.categories.${value}`) }));

export const referenceLabel = ({ category }, index) =>
  t('references.one', { category: t(`references.categories.${category}`), number: index + 1 });

// `references` is the list as it was when opened, so that recategorising moves nothing underfoot.
function ReferenceViewer({ references, startAt, readOnly, onClose }) {
  const [index, setIndex] = useState(startAt);
  const reference = useStash((stash) => stash.get('reference', references[index].id));

  function remove() {
    onClose();
    showUndo(t('references.deleted'), deleteReference(reference).undo);
  }

  return (
    <PhotoViewer
      label={t('references.title')}
      imageKeys={references.map(({ storageKey }) => storageKey)}
      index={index}
      onMove={setIndex}
      onClose={onClose}>
      {reference && !readOnly && (
        <>
          <ChipGroup
            label={t('references.category')}
            options={categoryChoices()}
            value={reference.category}
            onChange={(category) => recategorise(reference, category)}
          />
          <Button small kind="danger" icon="trash-2" title={t('common.delete')} onPress={remove} />
        </>
      )}
    </PhotoViewer>
  );
}

export const viewReferences = (props) => openDialog(ReferenceViewer, props);
