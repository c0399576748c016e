import { useMemo, useState } from 'react';
import { canKeep, otherCurrencyIn, readImport, reviewRows } from '../../core/sheets/importer';

const NO_ANSWERS = {};

function withAnswer(answers, { code, typed }, value) {
  if (code === 'day_order') return { ...answers, dayOrder: value };
  if (code === 'per_row') return { ...answers, costIs: value };
  return { ...answers, statuses: [...(answers.statuses ?? []), [typed.toLowerCase(), value]] };
}

/** The reading of a source under the user's answers and corrections, and the ways to give them. */
export function useImportReview({ text, first }, usual, currency) {
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [corrections, setCorrections] = useState({ edits: {}, keepUnclear: false });
  // An answered question stays in its place, so that the answer can be changed.
  const [asked, setAsked] = useState([]);

  const options = useMemo(() => ({ ...usual, currency }), [usual, currency]);
  const isAsFirstRead = answers === NO_ANSWERS && currency === usual.currency;
  const reading = useMemo(
    () => (isAsFirstRead ? first : readImport(text, { ...options, ...answers })),
    [isAsFirstRead, first, text, options, answers]
  );
  const review = useMemo(
    () => reviewRows(reading.rows ?? [], corrections, options),
    [reading, corrections, options]
  );
  const isOpen = ({ id }) => review.questions.some((question) => question.id === id);
  const questions = [
    ...asked.filter((question) => question.value || isOpen(question)),
    ...review.questions.filter(({ id }) => !asked.some((question) => question.id === id)),
  ];

  return {
    ...review,
    reading,
    questions,
    otherCurrency: otherCurrencyIn(review.unclear.length > 0 ? review.rows : []),
    canKeepUnclear: review.unclear.some(canKeep),
    isCorrected: answers !== NO_ANSWERS || Object.keys(corrections.edits).length > 0,
    answer(question, value) {
      setAsked(questions.map((one) => (one.id === question.id ? { ...one, value } : one)));
      setAnswers(withAnswer(answers, question, value));
    },
    setColumn: (index, field) =>
      setAnswers((now) => {
        // A field belongs to one column, so an earlier choice of it gives way.
        const others = Object.entries(now.columns ?? {}).filter(
          ([, chosen]) => chosen !== field || ['notes', 'ignore'].includes(field)
        );
        return { ...now, columns: { ...Object.fromEntries(others), [index]: field } };
      }),
    setHasHeadings: (hasHeadings) => setAnswers({ ...answers, hasHeadings }),
    readAs(readAs) {
      setAnswers({ readAs });
      setAsked([]);
      setCorrections({ edits: {}, keepUnclear: false });
    },
    editRow: (key, edit) =>
      setCorrections((now) => ({ ...now, edits: { ...now.edits, [key]: edit } })),
    keepUnclear: () => setCorrections({ ...corrections, keepUnclear: true }),
  };
}
