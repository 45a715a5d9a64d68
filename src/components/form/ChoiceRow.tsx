import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../Text';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps {
  label: string;
  description?: string;
  kind: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
  /** Draws the row as an outlined card. */
  isOutlined?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
}

export function ChoiceRow({
  label,
  description,
  kind,
  isChecked,
  onPress,
  isOutlined,
  hasError,
  isDisabled,
}: ChoiceRowProps) {
  const uncheckedOutline = hasError ? 'border-danger bg-card' : 'border-border bg-card';
  return (
    <Pressable
      role={kind}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={joinClasses(
        'flex-row items-center gap-3 py-2 active:opacity-60',
        isOutlined ? 'min-h-[60px] rounded-2xl border px-4' : 'min-h-12',
        isOutlined && (isChecked ? 'border-primary bg-primary/12' : uncheckedOutline),
        isDisabled && 'opacity-50',
      )}
    >
      <Icon
        name={ICONS[kind][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'primary' : 'muted'}
      />
      <View className="flex-1">
        <Text variant={isChecked || isOutlined ? 'bodyStrong' : 'body'}>{label}</Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </View>
    </Pressable>
  );
}
