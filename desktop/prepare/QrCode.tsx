import QRCode from 'qrcode';

/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE_WIDTH = 4;

export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, data } = QRCode.create(text, { errorCorrectionLevel: 'M' }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  const totalSize = size + 2 * QUIET_ZONE_WIDTH;
  return (
    <svg
      role="img"
      aria-label={label}
      data-testid="protocol-code"
      viewBox={`${-QUIET_ZONE_WIDTH} ${-QUIET_ZONE_WIDTH} ${totalSize} ${totalSize}`}
      shapeRendering="crispEdges"
      className="bg-paper fill-ink aspect-square w-full forced-color-adjust-none"
    >
      <path d={path} />
    </svg>
  );
}
