// Otherwise a browser draws its broken-picture mark over whatever stands in for the picture.
const hide = ({ currentTarget }) => (currentTarget.hidden = true);

// Keyed, so that a recycled row never shows its last picture.
export function FillImage({ uri, fit = 'cover' }) {
  return (
    <img
      key={uri}
      src={uri}
      alt=""
      className="absolute inset-0 h-full w-full"
      style={{ objectFit: fit }}
      onError={hide}
    />
  );
}
