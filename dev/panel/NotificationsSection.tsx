import { PanelSection, type SectionProps } from './PanelSection';

export function NotificationsSection(_props: SectionProps) {
  return <PanelSection title="Notifications">{null}</PanelSection>;
}
