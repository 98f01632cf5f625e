/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.wasm' {
  const assetUrl: string;
  export default assetUrl;
}

// The package's own declaration file for this entry point is empty.
declare module 'nativewind/preset' {
  const preset: Partial<import('tailwindcss').Config>;
  export default preset;
}
