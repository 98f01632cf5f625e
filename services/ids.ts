import { randomUUID } from 'expo-crypto';

export interface IdService {
  createId(): string;
}

export const deviceIds: IdService = { createId: randomUUID };
