import type { CalendarDate } from '@sorrel/domain';
import { useCallback } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GesturePressable } from '../../components/GesturePressable';
import { PressableContext } from '../../components/Touchable';

const DRAG_ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 40;
const FADE_DISTANCE = 200;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface SwipeCalendarProps extends Pick<CalendarProps, 'markedDates' | 'dayComponent' | 'hideExtraDays'> {
  /** Any date of the month to lay out. */
  date: CalendarDate;
  onSelectDate(date: CalendarDate): void;
  /** `pageOffset` is 1 for the next page and -1 for the previous one. */
  onChangePage(pageOffset: number): void;
  style?: StyleProp<ViewStyle>;
}

function EmptyHeader() {
  return null;
}

/** A controlled calendar grid that starts on Monday, follows a horizontal drag and reports it as a page change. */
export function SwipeCalendar({ date, onSelectDate, onChangePage, style, ...calendarProps }: SwipeCalendarProps) {
  const translateX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(translateX.get()), [0, FADE_DISTANCE], [1, 0], 'clamp'),
    transform: [{ translateX: translateX.get() }],
  }));
  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => translateX.set(translationX),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= PAGE_CHANGE_DISTANCE) {
        const pageOffset = -Math.sign(translationX);
        scheduleOnRN(onChangePage, pageOffset);
        // The new page enters from the opposite edge.
        translateX.set(pageOffset * FADE_DISTANCE);
      }
      translateX.set(withTiming(0));
    },
  });
  const selectDay = useCallback(({ dateString }: DateData) => onSelectDate(dateString), [onSelectDate]);

  return (
    <PressableContext value={GesturePressable}>
      <GestureDetector gesture={panGesture}>
        <Animated.View style={[style, dragStyle]}>
          <Calendar
            // `current` is read on mount only.
            key={date.slice(0, 7)}
            current={date}
            firstDay={1}
            disableMonthChange
            customHeader={EmptyHeader}
            theme={CALENDAR_THEME}
            onDayPress={selectDay}
            {...calendarProps}
          />
        </Animated.View>
      </GestureDetector>
    </PressableContext>
  );
}
