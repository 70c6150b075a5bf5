import { useQuery } from '@tanstack/react-query';
import QRCode from 'qrcode';

/** The QR code of a link as SVG text. Its error correction allows for a dirty van. */
export function useQrCode(url) {
  return useQuery({
    queryKey: ['qr-code', url],
    queryFn: () => QRCode.toString(url, { type: 'svg', errorCorrectionLevel: 'Q' }),
    staleTime: Infinity,
    meta: { persist: false },
  }).data;
}
