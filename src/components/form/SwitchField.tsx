import { Switch, View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../Text';
import { FieldError, type FieldProps } from './Field';

export interface SwitchFieldProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchField({
  label,
  hint,
  error,
  className,
  value,
  onChange,
  isDisabled,
}: SwitchFieldProps) {
  const { colors } = useTheme();
  // react-native-web reads the color of an enabled thumb from `activeThumbColor`.
  const thumbColors = { thumbColor: colors.onBrand, activeThumbColor: colors.onBrand };
  return (
    <View className={className}>
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong">{label}</Text>
          {!!hint && <Text variant="secondary">{hint}</Text>}
        </View>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.muted, true: colors.brand }}
          {...thumbColors}
        />
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  );
}
