import type { ReactNode } from 'react';

import { findBeach } from '@/catalog/beaches';
import type { MapRegion } from '@/map/regions';
import type { MapPin } from '@/platform/map/types';

import { BeachCard } from './BeachCard';
import { BeachChooserCard } from './BeachChooserCard';
import { RegionCard } from './RegionCard';

export type MapCardContent =
  { kind: 'beach'; pin: MapPin } | { kind: 'chooser'; pins: MapPin[] } | { kind: 'regions' };

type MapCardProps = {
  content: MapCardContent;
  onPinSelect: (pin: MapPin) => void;
  onRegionSelect: (region: MapRegion) => void;
  onClose: () => void;
};

export function MapCard({ content, onPinSelect, onRegionSelect, onClose }: MapCardProps): ReactNode {
  switch (content.kind) {
    case 'beach': {
      const beach = findBeach(content.pin.id);
      return beach && <BeachCard beach={beach} onClose={onClose} />;
    }
    case 'chooser':
      return <BeachChooserCard pins={content.pins} onSelect={onPinSelect} onClose={onClose} />;
    case 'regions':
      return <RegionCard onSelect={onRegionSelect} onClose={onClose} />;
  }
}
