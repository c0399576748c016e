import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { amountForTyping } from '../../../core/money/format';
import { projectForm } from '../../../core/planning/forms';
import { MAX_LENGTH } from '../../../core/records/schemas';
import { COLUMN_FIELDS, otherCurrencyIn } from '../../../core/sheets/importer';
import { agreesToLeaveOut, saveImport } from '../../actions/imports';
import { withRoom } from '../../actions/projects';
import { newId } from '../../device/ids';
import { askToDiscard } from '../../hooks/useLeaveGuard';
import { useImportReview } from '../../hooks/useImportReview';
import { navigationRef } from '../../navigation/navigationRef';
import { locale } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { Screen } from '../ui/Screen';
import { View } from '../ui/View';
import { ColumnsSheet } from './ColumnsSheet';
import { ImportDoubts } from './ImportDoubts';
import { ImportRow } from './ImportRow';
import { ImportSummary } from './ImportSummary';
import { NewProjectFields } from './NewProjectFields';
import { RowSheet } from './RowSheet';

const keyOf = (row) => row.key;
const kindOf = (row) => row.kind;

/** The new project, filled in from what the list says about itself. */
function useNewProjectForm({ first, fileName = '' }, usual) {
  const [defaultValues] = useState(() => {
    const currency = otherCurrencyIn(first.rows) ?? usual.currency;
    const budget = first.rows.find((row) => row.kind === 'budget')?.amount;
    const name = first.name || fileName.replace(/\.\w+$/, '');
    const character = name.slice(0, MAX_LENGTH.character);
    return { character, currency, budget: amountForTyping(budget, currency, locale) };
  });
  const schemaFor = ({ currency }) =>
    projectForm({ currency, locale }).pick({ character: true, currency: true, budget: true });
  return useForm({
    defaultValues,
    resolver: (typed, ...rest) => zodResolver(schemaFor(typed))(typed, ...rest),
  });
}

function closeIfShowing(projectId) {
  if (navigationRef.getCurrentRoute()?.params?.projectId === projectId) navigationRef.goBack();
}

export function ImportPreview({ source, options, project, leave, onStartAgain }) {
  const navigation = useNavigation();
  const [projectId] = useState(() => project?.id ?? newId());
  const form = useNewProjectForm(source, options);
  const chosenCurrency = useWatch({ control: form.control, name: 'currency' });
  const currency = project?.currency ?? chosenCurrency;
  const review = useImportReview(source, options, currency);
  const [openRow, setOpenRow] = useState(null);
  const [showsColumns, setShowsColumns] = useState(false);
  const [onlyUnclear, setOnlyUnclear] = useState(false);
  const isSaved = useRef(false);
  const list = useRef(null);
  const target = project ?? { id: projectId, currency, deadline: null };

  async function save(newProject) {
    if (!(await agreesToLeaveOut(review)) || isSaved.current) return;
    isSaved.current = true;
    const onUndo = newProject && (() => closeIfShowing(projectId));
    saveImport({ rows: review.ready, projectId, newProject, onUndo });
    leave(() =>
      newProject || !navigation.canGoBack()
        ? navigation.replace('ProjectDetail', { projectId })
        : navigation.goBack()
    );
  }
  const submit = () =>
    project
      ? save()
      : form.handleSubmit(
          (fields) => withRoom(() => save(fields)),
          () => list.current.scrollToOffset({ offset: 0 })
        )();
  const startAgain = async () => (!review.isCorrected || (await askToDiscard())) && onStartAgain();

  const isFiltered = onlyUnclear && review.unclear.length > 0;
  const header = (
    <Header title={t('transfer.import.check')} subtitle={project?.character ?? source.fileName}>
      <IconButton icon="edit-2" label={t('transfer.import.change')} onPress={startAgain} />
      <IconButton
        icon="columns"
        label={t('transfer.columns.title')}
        onPress={() => setShowsColumns(true)}
      />
    </Header>
  );
  const footer = (
    <Button
      title={t('transfer.import.add', { count: review.ready.length })}
      disabled={review.ready.length === 0}
      onPress={submit}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <List
        ref={list}
        data={isFiltered ? review.unclear : review.rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({ item }) => <ImportRow row={item} project={target} onOpen={setOpenRow} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ImportSummary review={review} currency={currency} />
            {!project && <NewProjectFields form={form} currency={currency} />}
            <ImportDoubts
              review={review}
              currency={currency}
              onlyUnclear={isFiltered}
              onOnlyUnclear={setOnlyUnclear}
              onCurrency={project ? null : (code) => form.setValue('currency', code)}
            />
          </View>
        }
      />
      {openRow && (
        <RowSheet
          row={openRow}
          project={target}
          onEdit={(edit) => review.editRow(openRow.key, edit)}
          onClose={() => setOpenRow(null)}
        />
      )}
      {showsColumns && (
        <ColumnsSheet
          review={review}
          fields={COLUMN_FIELDS}
          onClose={() => setShowsColumns(false)}
        />
      )}
    </Screen>
  );
}
