import type { ReactElement, ReactNode } from 'react';
import { GardenHero } from '../illustrations/GardenHero';
import { HeroHeading } from '../ui/HeroHeading';
import { ScrollScreen } from '../ui/ScrollScreen';

interface Props {
  title: string;
  message: string;
  /** The buttons in the footer. */
  children: ReactNode;
}

export function ErrorPage({ title, message, children }: Props): ReactElement {
  return (
    <ScrollScreen
      hero={<GardenHero illustrations={['seedling']} reservedHeight={400} />}
      footer={children}
    >
      <HeroHeading title={title} message={message} />
    </ScrollScreen>
  );
}
