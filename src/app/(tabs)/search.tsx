import type { ReactNode } from 'react';

import { SearchScreen } from '@/search/components/SearchScreen';

export default function SearchRoute(): ReactNode {
  return <SearchScreen />;
}
