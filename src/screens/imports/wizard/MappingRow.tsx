import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, joinClasses, Text } from '../../../components';

interface MappingRowProps {
  /** A column or a value of the file. */
  source: string;
  detail: string;
  /** What `source` is imported as. */
  target: string;
  isMapped: boolean;
  onPress: () => void;
}

export function MappingRow({ source, detail, target, isMapped, onPress }: MappingRowProps) {
  const { t } = useTranslation();
  const color = isMapped ? 'primary' : 'muted';
  return (
    <Pressable
      role="button"
      aria-label={t('imports.columns.mapping', { source, target })}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-2 px-4 py-2.5 active:bg-elevated"
    >
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {source}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <Icon name="arrow-right" size={16} color={color} />
      <View
        className={joinClasses(
          'min-h-10 w-[44%] max-w-60 flex-row items-center rounded-field py-1 pl-3 pr-1.5',
          isMapped ? 'bg-primary/12' : 'border border-dashed border-border',
        )}
      >
        <Text variant={isMapped ? 'secondaryStrong' : 'secondary'} color={color} className="flex-1">
          {target}
        </Text>
        <Icon name="chevron-down" size={18} color={color} />
      </View>
    </Pressable>
  );
}
