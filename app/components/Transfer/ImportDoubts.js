import { TASK_STATUSES } from '../../../core/tasks';
import { t } from '../../utils/i18n';
import { optionsFor } from '../../utils/options';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { Notice } from '../ui/Notice';

// A column that was taken for statuses by mistake would ask about every row.
const MAX_OPEN_QUESTIONS = 4;
const MAX_WARNINGS = 3;

const CHOICES = {
  day_order: () => optionsFor('transfer.ask.order', ['dmy', 'mdy']),
  per_row: () => optionsFor('transfer.ask.cost', ['each', 'row']),
  unknown_status: () => optionsFor('task.status', TASK_STATUSES),
};

function Question({ question, onAnswer }) {
  return (
    <Card small>
      <ChipGroup
        label={t(`transfer.ask.${question.code}`, { text: question.typed.slice(0, 40) })}
        options={CHOICES[question.code]()}
        value={question.value}
        onChange={(value) => onAnswer(question, value)}
      />
    </Card>
  );
}

/** Everything about a reading that needs the user's eye or word. */
export function ImportDoubts({ review, currency, onlyUnclear, onOnlyUnclear, onCurrency }) {
  const { reading, questions, unclear, warnings, otherCurrency } = review;
  const answered = questions.filter((question) => question.value).length;
  return (
    <>
      {Boolean(reading.code) && <Notice tone="danger" icon="alert-circle" text={reading.message} />}
      {Boolean(otherCurrency) && (
        <Notice
          tone="warn"
          text={t(onCurrency ? 'transfer.import.otherCurrency' : 'transfer.import.changeCurrency', {
            other: otherCurrency,
            currency,
          })}
          action={
            onCurrency && {
              title: t('transfer.import.useCurrency', { other: otherCurrency }),
              onPress: () => onCurrency(otherCurrency),
            }
          }
        />
      )}
      {questions.slice(0, answered + MAX_OPEN_QUESTIONS).map((question) => (
        <Question key={question.id} question={question} onAnswer={review.answer} />
      ))}
      {unclear.length > 0 && (
        <Notice
          tone="warn"
          icon="alert-triangle"
          text={t('transfer.import.unclear', { count: unclear.length })}
          action={{
            title: t(onlyUnclear ? 'transfer.import.showAll' : 'transfer.import.showUnclear'),
            onPress: () => onOnlyUnclear(!onlyUnclear),
          }}
        />
      )}
      {onlyUnclear && review.canKeepUnclear && (
        <Button
          small
          kind="outline"
          title={t('transfer.import.keepUnclear')}
          onPress={review.keepUnclear}
        />
      )}
      {unclear.length === 0 &&
        warnings
          .slice(-MAX_WARNINGS)
          .map(({ key, line, warning }) => (
            <Notice
              key={key}
              tone="warn"
              text={t('transfer.row.atLine', { line, text: warning })}
            />
          ))}
    </>
  );
}
