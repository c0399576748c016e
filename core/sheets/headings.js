import { vocabulary } from '../lists/taskWords.js';
import { currenciesOfMark } from '../money/marks.js';

// Each field's usual headings, the likelier ones first.
const HEADINGS = {
  title:
    'task, task name, title, item, item name, items, tasks, to do, name, material, materials, supply, supplies, product, thing, what, expense, step, artikel, aufgabe, bezeichnung, posten, was, article, tache, nom, articulo, tarea, nombre, concepto, articolo, nome, 品名, 項目, タスク, название',
  cost: 'actual, actual cost, actual price, final cost, total, total cost, total price, line total, subtotal, cost, costs, price paid, amount paid, spent, amount spent, gesamt, gesamtpreis, summe, kosten, betrag, cout, montant, coste, costo, importe, custo, 金額, 費用, стоимость',
  price: 'price, prices, preis, prix, precio, prezzo, preco, prijs, pris, cena, 価格, 値段, цена',
  unitPrice:
    'unit price, unit cost, price each, cost each, each, price per unit, cost per unit, per unit, price per item, cost per item, price per yard, price per metre, price per meter, price unit, cost unit, einzelpreis, stuckpreis, prix unitaire, precio unitario, 単価',
  estimate:
    'estimate, estimated, estimated cost, estimated price, est, est cost, est price, budget, budgeted, expected cost, planned cost, projected cost',
  quantity: 'qty, quantity, count, units, how many, menge, anzahl, quantite, qte, cantidad, 数量',
  status: 'status, state, stage, progress, stand, statut, etat, estado, stato, 状態',
  done: 'done, complete, completed, finished, bought, purchased, have, have it, got it, owned, acquired, received, arrived, erledigt, gekauft, fertig, fait',
  ordered: 'ordered, paid, bestellt, bezahlt',
  type: 'type, task type, kind, method, make or buy, buy or make, make buy, buy make, typ, art, tipo',
  piece:
    'piece, part, costume piece, costume part, component, section, group, category, used for, for, teil, kategorie, partie, categorie, parte, pieza, categoria, パーツ',
  dueDate:
    'due date, due, deadline, due by, needed by, need by, finish by, target date, by, when, date, fallig, fallig am, termin, frist, datum, echeance, fecha, fecha limite, scadenza, 期限',
  link: 'link, url, links, shop link, store link, product link, website, lien, enlace',
  notes:
    'notes, note, comments, comment, description, details, remarks, memo, notiz, notizen, bemerkung, beschreibung, remarques, notas, メモ, 備考',
  currency: 'currency, wahrung, devise, moneda',
  reminder: 'reminder minutes',
  completedAt: 'completed at',
  amount: 'amount',
  ignore: '#, no, nr, id, row, index, number, unnamed 0',
};

/** What the user can say that a column holds. */
export const COLUMN_FIELDS = [
  ...['title', 'cost', 'unitPrice', 'quantity', 'estimate', 'status', 'done', 'ordered'],
  ...['type', 'piece', 'dueDate', 'link', 'notes', 'ignore'],
];

const fieldOf = vocabulary(HEADINGS);
const WORDS = Object.values(HEADINGS).flatMap((words) => words.split(', '));
const placeOf = vocabulary(Object.fromEntries(WORDS.map((word, place) => [place, word])));

const CURRENCY_NOTE = /[([]([^()[\]]*)[)\]]|(?: in)? ([A-Z]{3}|[$€£¥])$/;

/** "Cost (EUR)" → `{field: 'cost', mark: 'EUR'}`. */
export function readHeading(heading) {
  const short = heading.slice(0, 80).trim();
  const [note = '', inBrackets, atEnd] = CURRENCY_NOTE.exec(short) ?? [];
  const mark = inBrackets ?? atEnd ?? short;
  const words = fieldOf(short) ? short : short.replace(note, '');
  const isMoney = currenciesOfMark(mark).length > 0;
  const field =
    fieldOf(words) ?? (isMoney && /^[$€£¥]$|^[A-Z]{3}$/.test(short) ? 'cost' : undefined);
  return { field, place: Number(placeOf(words) ?? 0), mark: isMoney ? mark : null };
}
