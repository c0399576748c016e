export function Arc({ offset, ...circle }) {
  return (
    <circle
      {...circle}
      strokeDashoffset={offset}
      className="motion-safe:transition-[stroke-dashoffset] motion-safe:duration-500"
    />
  );
}
