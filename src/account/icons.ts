import type { IconSymbol } from '@/ui/icons';

export const accountIcons = {
  person: { ios: 'person', android: 'person' },
  signOut: { ios: 'rectangle.portrait.and.arrow.right', android: 'logout' },
  sync: { ios: 'arrow.triangle.2.circlepath', android: 'sync' },
  trash: { ios: 'trash', android: 'delete' },
  visibility: { ios: 'eye', android: 'visibility' },
} satisfies Record<string, IconSymbol>;
