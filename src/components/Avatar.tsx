import { View } from 'react-native';
import type { Tone } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return (
    initials.length > 1 ? initials[0] + initials[initials.length - 1] : initials[0]
  ).toUpperCase();
}

interface AvatarProps {
  name: string;
  tone?: Tone;
  /** `header` is the large round avatar for a brand-colored surface. */
  variant?: 'tile' | 'header';
}

export function Avatar({ name, tone, variant = 'tile' }: AvatarProps) {
  return (
    <View aria-hidden>
      {variant === 'tile' ? (
        <IconTile text={getInitials(name)} tone={tone} />
      ) : (
        <View className="h-[60px] w-[60px] items-center justify-center rounded-full border-2 border-on-brand/40 bg-on-brand/10">
          <Text variant="title" color="onBrand" maxFontSizeMultiplier={1.2}>
            {getInitials(name)}
          </Text>
        </View>
      )}
    </View>
  );
}
