import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';

import type { BrowserServices } from '../services/createBrowserServices';

export interface SectionProps {
  services: BrowserServices;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="region" aria-label={title} className="gap-2">
      <SectionLabel>{title}</SectionLabel>
      <Card className="gap-2 p-3">{children}</Card>
    </View>
  );
}
