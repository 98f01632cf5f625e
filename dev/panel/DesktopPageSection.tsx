import { PanelSection } from './PanelSection';

export function DesktopPageSection() {
  return <PanelSection title="Desktop page">{null}</PanelSection>;
}
