import { toDataURL } from 'qrcode';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';

const FRAME_DURATION_MS = 1200;

interface SimulatedCameraProps {
  codes: readonly string[];
  onCode(text: string): void;
}

/** Shows each of `codes` in turn as a QR code, and reports it as scanned. */
export function SimulatedCamera({ codes, onCode }: SimulatedCameraProps) {
  const [frameIndex, setFrameIndex] = useState(0);
  const [imageUri, setImageUri] = useState<string>();
  useEffect(() => {
    const text = codes[frameIndex % codes.length] ?? '';
    void toDataURL(text).then(setImageUri);
    const timeoutId = setTimeout(() => {
      onCode(text);
      setFrameIndex(frameIndex + 1);
    }, FRAME_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [codes, frameIndex, onCode]);
  return (
    <View className="absolute inset-0 items-center justify-center">
      {imageUri && <Image aria-hidden source={{ uri: imageUri }} style={{ width: 230, height: 230 }} />}
    </View>
  );
}
