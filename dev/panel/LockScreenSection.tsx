import { PanelSection, type SectionProps } from './PanelSection';

export function LockScreenSection(_props: SectionProps) {
  return <PanelSection title="Lock screen">{null}</PanelSection>;
}
