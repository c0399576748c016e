import { SplitBar } from './SplitBar';

/** Spending against the budget. Once the forecast passes the budget, a notch shows where it was. */
export function BudgetBar({ purse, className = 'h-2' }) {
  const { budget, overBy, forecastOverBy, currency } = purse;
  if (budget === null) return null;
  const { spent, toPay, forecast } = purse.covered;
  return (
    <SplitBar
      spent={spent}
      toPay={toPay}
      scale={Math.max(budget, forecast)}
      notch={forecastOverBy > 0 ? budget : undefined}
      isOver={overBy > 0}
      currency={currency}
      className={`bg-chip ${className}`}
    />
  );
}
