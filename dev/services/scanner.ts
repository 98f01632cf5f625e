import { deviceScanner, type ScannerService } from '@/services/scanner';

export function createBrowserScanner(): ScannerService {
  return deviceScanner;
}
