import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface StepperProps {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconButton
        variant="tinted"
        tone="neutral"
        icon="minus"
        accessibilityLabel={t('common.form.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="section" aria-live="polite" className="min-w-10 px-1 text-center">
        {value}
      </Text>
      <IconButton
        variant="tinted"
        icon="plus"
        accessibilityLabel={t('common.form.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
