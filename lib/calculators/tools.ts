export const TOOLS = ['dilution', 'serialDilution', 'masterMix', 'solution', 'cellCount', 'seeding'] as const;

export type Tool = (typeof TOOLS)[number];
