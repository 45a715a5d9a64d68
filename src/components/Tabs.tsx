import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useBreakpoint } from '../theme';
import { joinClasses } from './joinClasses';
import type { Option } from './Option';
import { Text } from './Text';

interface TabsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>) {
  const { isMedium } = useBreakpoint();
  const scrollRef = useRef<ScrollView>(null);
  // When the tabs overflow, the half of the row that holds the selected tab is shown.
  const revealTab = (tabValue: Value) =>
    options.findIndex(option => option.value === tabValue) < options.length / 2
      ? scrollRef.current?.scrollTo({ x: 0 })
      : scrollRef.current?.scrollToEnd();

  return (
    <View className="border-b border-border bg-card">
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={() => revealTab(value)}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View
          role="tablist"
          className={joinClasses('grow flex-row', isMedium ? 'gap-3 px-[18px]' : 'px-[11px]')}
        >
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => {
                  revealTab(option.value);
                  onChange(option.value);
                }}
                className={joinClasses(
                  'items-center px-[5px] active:opacity-60',
                  !isMedium && 'grow',
                )}
              >
                <View
                  className={joinClasses(
                    'min-h-11 justify-center border-b-[3px] pt-[3px]',
                    isSelected ? 'border-primary' : 'border-transparent',
                  )}
                >
                  <Text variant="secondaryStrong" color={isSelected ? 'primary' : 'muted'}>
                    {option.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
