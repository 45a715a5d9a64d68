import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';

import type { DatePickerProps } from '../interfaces/views';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The pickers work in local time, whereas `new Date('2027-05-01')` would be midnight UTC. */
function parseDate(date: string | null | undefined): Date | undefined {
  return date ? moment(date, DATE_FORMAT).toDate() : undefined;
}

export function DatePicker(props: DatePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  const options = {
    mode: 'date' as const,
    value: parseDate(props.value) ?? new Date(),
    minimumDate: parseDate(props.minimumDate),
    maximumDate: parseDate(props.maximumDate),
    onValueChange(_event: unknown, date: Date) {
      closePicker();
      props.onChange(moment(date).format(DATE_FORMAT));
    },
  };

  function openPicker() {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(options);
    } else {
      setIsOpen(true);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={props.accessibilityLabel}
        aria-valuetext={props.value ? moment(props.value).format('LL') : undefined}
        className="active:opacity-70"
        onPress={openPicker}
      >
        {props.children}
      </Pressable>
      {isOpen && (
        <Modal transparent animationType="fade" supportedOrientations={['portrait', 'landscape']}>
          <View className="flex-1 items-center justify-center" onAccessibilityEscape={closePicker}>
            <Pressable
              accessible={false}
              className="absolute inset-0 bg-scrim/50"
              onPress={closePicker}
            />
            <View className="rounded-sheet bg-card p-3">
              <DateTimePicker
                {...options}
                display="inline"
                locale={props.locale}
                themeVariant={props.colorScheme}
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}
