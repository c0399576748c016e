import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { pieceForm } from '../../../core/planning/forms';
import { renamePiece } from '../../actions/tasks';
import { t } from '../../utils/i18n';
import { FormSheet } from '../ui/FormSheet';
import { FormText } from '../ui/TextField';

export function PieceSheet({ projectId, piece, onClose }) {
  const form = useForm({ defaultValues: { piece: piece.name }, resolver: zodResolver(pieceForm) });
  const save = form.handleSubmit((values) => {
    onClose();
    renamePiece(projectId, piece.key, values.piece);
  });
  return (
    <FormSheet
      title={t('project.piece.rename', { name: piece.name })}
      {...{ form, onClose }}
      onSave={save}>
      <FormText
        control={form.control}
        name="piece"
        label={t('project.piece.name')}
        hint={t('project.piece.hint')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
