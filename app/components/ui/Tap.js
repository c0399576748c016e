import { BareButton } from './bare';

/** The base of every control: a role, a name, a 48-point touch area and a pressed look. */
export function Tap({ label, role = 'button', className = '', ...props }) {
  return (
    <BareButton
      role={role}
      aria-label={label}
      className={`min-h-12 min-w-12 active:opacity-60 ${className}`}
      {...props}
    />
  );
}
