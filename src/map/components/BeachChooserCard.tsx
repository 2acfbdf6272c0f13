import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MapPin } from '@/platform/map/types';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

import { BottomCard, BottomCardHeader } from './BottomCard';

type BeachChooserCardProps = { pins: MapPin[]; onSelect: (pin: MapPin) => void; onClose: () => void };

/** Lists the beaches that share a marker at the closest zoom. */
export function BeachChooserCard({ pins, onSelect, onClose }: BeachChooserCardProps): ReactNode {
  const sortedPins = [...pins].sort((a, b) => a.name.localeCompare(b.name));
  return (
    <BottomCard onClose={onClose}>
      <BottomCardHeader title={`${pins.length} beaches here`} onClose={onClose} />
      <View>
        {sortedPins.map((pin) => (
          <Fragment key={pin.id}>
            <Divider />
            <ListRow title={pin.name} onPress={() => onSelect(pin)} />
          </Fragment>
        ))}
      </View>
    </BottomCard>
  );
}
