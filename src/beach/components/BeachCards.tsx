import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { BuoyCard } from '@/conditions/components/BuoyCard';
import { WaterCard } from '@/conditions/components/WaterCard';
import { WavesCard } from '@/conditions/components/WavesCard';
import { WeatherCard } from '@/conditions/components/WeatherCard';
import { WindCard } from '@/conditions/components/WindCard';
import { MarineLifeCard } from '@/marine-life/components/MarineLifeCard';
import { MorningAlertCard } from '@/morning-alerts/components/MorningAlertCard';
import { NoticesSection } from '@/notices/components/NoticesSection';
import { OfflineBanner } from '@/readings/OfflineBanner';
import { ReadingsFooter } from '@/readings/ReadingsFooter';
import { TideCard } from '@/tides/components/TideCard';
import { VisibilityCard } from '@/visibility/components/VisibilityCard';

/** The cards of the Beach screen. No reading comes before the official notices. */
export function BeachCards({ beach }: { beach: Beach }): ReactNode {
  return (
    <>
      <OfflineBanner />
      <NoticesSection beach={beach} />
      <WaterCard beach={beach} />
      <WavesCard beach={beach} />
      <WindCard beach={beach} />
      <TideCard beach={beach} />
      <WeatherCard beach={beach} />
      <BuoyCard beach={beach} />
      <VisibilityCard beach={beach} />
      <MarineLifeCard beach={beach} />
      <MorningAlertCard beach={beach} />
      <ReadingsFooter />
    </>
  );
}
