import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { IconName } from '@/ui/icon';

export interface CatalogEmoji {
  emoji: string;
  /** In English. */
  name: string;
  groupSlug: string;
}

// The oldest supported phones draw later emoji as empty boxes. Those can still be typed.
const MAX_EMOJI_VERSION = 13;

export const EMOJI_GROUPS: { slug: string; icon: IconName; label: MessageDescriptor }[] = [
  { slug: 'smileys_emotion', icon: 'emoticon-outline', label: msg`Smileys` },
  { slug: 'people_body', icon: 'human-handsup', label: msg`People` },
  { slug: 'animals_nature', icon: 'paw-outline', label: msg`Animals and nature` },
  { slug: 'food_drink', icon: 'food-apple-outline', label: msg`Food and drink` },
  { slug: 'activities', icon: 'soccer', label: msg`Activities` },
  { slug: 'travel_places', icon: 'car-outline', label: msg`Travel and places` },
  { slug: 'objects', icon: 'lightbulb-outline', label: msg`Objects` },
  { slug: 'symbols', icon: 'heart-outline', label: msg`Symbols` },
  { slug: 'flags', icon: 'flag-outline', label: msg`Flags` },
];

export async function loadEmojiCatalog(): Promise<CatalogEmoji[]> {
  const { default: groups } = await import('unicode-emoji-json/data-by-group.json');
  return groups.flatMap(({ slug, emojis }) =>
    emojis
      .filter((emoji) => Number(emoji.emoji_version) <= MAX_EMOJI_VERSION)
      .map(({ emoji, name }) => ({ emoji, name: name.toLowerCase(), groupSlug: slug })),
  );
}
