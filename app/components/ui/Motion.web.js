// Every row has two of these, so they are plain elements rather than views.
const Box = ({ className, children }) => (
  <div className={`flex flex-col ${className}`}>{children}</div>
);
const FADING = 'motion-safe:opacity-35 motion-safe:transition-opacity motion-safe:duration-500';

export function Arrive({ when = true, children }) {
  return (
    <Box className={when ? 'shrink-0 motion-safe:animate-arrive' : 'shrink-0'}>{children}</Box>
  );
}

export function Rise({ children }) {
  return <Box className="relative min-h-0 motion-safe:animate-rise">{children}</Box>;
}

export function FadeAway({ when, children }) {
  return <Box className={when ? FADING : ''}>{children}</Box>;
}
