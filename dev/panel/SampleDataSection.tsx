import { PanelSection, type SectionProps } from './PanelSection';

export function SampleDataSection(_props: SectionProps) {
  return <PanelSection title="Sample data">{null}</PanelSection>;
}
